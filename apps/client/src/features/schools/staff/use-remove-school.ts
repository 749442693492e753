import type { School } from '@finlit/shared/schools/contract';
import { toast } from '#/platform/toast';
import { useChange } from '#/ui/use-change';

/** The server says first whether it will be deleted or archived. */
export function useRemoveSchool(): (school: School) => Promise<void> {
  const remove = useChange('DELETE /schools/:id');
  return async ({ id, label }) => {
    await remove(
      { params: { id } },
      { title: `Remove ${label}?`, action: 'Remove school', destructive: true },
    );
    toast('School removed from the list');
  };
}
