import type { School, SchoolUsage } from '@finlit/shared/schools/contract';
import { countOf } from '@finlit/shared/text/counts';
import { request } from '#/api/client';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';

export function describeUsage({ people, programs }: SchoolUsage): string {
  return `${countOf(people, 'person', 'people')} and ${countOf(programs, 'program')}`;
}

/** Says what would be affected, asks, and gives whether she went ahead. */
export function useRemoveSchool(): (school: School) => Promise<boolean> {
  const remove = useWrite('DELETE /schools/:id');
  return async ({ id, label: name }) => {
    const usage = await request('GET /schools/:id/usage', { params: { id } });
    const hasHistory = usage.people + usage.programs > 0;
    const question = hasHistory
      ? {
          title: `Archive ${name}?`,
          message: `It has ${describeUsage(usage)}, so it is archived, not deleted. They keep their records, and nobody new can choose the school. You can restore it later.`,
          action: 'Archive school',
        }
      : { title: `Delete ${name}?`, message: 'It has no people and no programs.', action: 'Delete school' };
    if (!(await ask({ ...question, destructive: true }))) return false;
    await remove({ params: { id } });
    toast(hasHistory ? 'School archived' : 'School deleted');
    return true;
  };
}
