import type { QueueEntry } from '@finlit/shared/enrollment/contract';
import { countOf } from '@finlit/shared/text/counts';
import { type ReactNode, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { sendInParts } from '#/api/send-in-parts';
import { toast } from '#/platform/toast';
import { reportResults } from '#/ui/bulk';
import type { Option } from '#/ui/chips';
import { OptionDialog } from '#/ui/form/select-field';
import { useChange } from '#/ui/use-change';
import { cohortChoices, type Decision } from './decisions';

const smallest: Option = { value: '', label: 'Smallest cohort', detail: 'Keeps the cohorts even' };

interface CohortQuestion {
  title: string;
  options: Option[];
  answer(option: Option | null): void;
}

export interface Deciding {
  decide(decision: Decision, entries: QueueEntry[]): Promise<void>;
  dialog: ReactNode;
}

/** Carries out a decision on one registration or on many, after any question that it raises. */
export function useDecide(): Deciding {
  const changeOne = useWrite('PATCH /enrollments/:id');
  const changeMany = useWrite('POST /enrollments/changes');
  const askAndChangeOne = useChange('PATCH /enrollments/:id');
  const askAndChangeMany = useChange('POST /enrollments/changes');
  const [question, setQuestion] = useState<CohortQuestion>();

  async function askForCohort(
    title: string,
    { isMove }: Decision,
    entries: QueueEntry[],
  ): Promise<Option | null> {
    const cohorts = cohortChoices(entries).map(({ id, name, studentCount }) => ({
      value: id,
      label: name,
      detail: countOf(studentCount, 'student'),
    }));
    if (cohorts.length === 0) return smallest;
    const options = isMove ? cohorts : [smallest, ...cohorts];
    const option = await new Promise<Option | null>((answer) => setQuestion({ title, options, answer }));
    setQuestion(undefined);
    return option;
  }

  async function decide(decision: Decision, entries: QueueEntry[]): Promise<void> {
    const { label, status, warning, done } = decision;
    const only = entries.length === 1 ? entries[0] : undefined;
    const title = `${label} ${only?.name ?? countOf(entries.length, 'student')}`;
    const cohort = status === 'approved' ? await askForCohort(`${title} into`, decision, entries) : smallest;
    if (!cohort) return;

    const change = { status, cohortId: cohort.value };
    const asked = warning && { title: `${title}?`, message: warning, action: label, destructive: true };
    if (only) {
      const call = { params: { id: only.id }, body: { ...change, version: only.version } };
      const saved = await (asked ? askAndChangeOne(call, asked) : changeOne(call));
      // A seat that was kept for her is hers as soon as she is waitlisted.
      return toast(`${only.name} ${saved.status === status ? done : 'got the free seat'}`);
    }
    const send = (ids: string[]) =>
      asked
        ? askAndChangeMany({ body: { ...change, ids } }, asked)
        : changeMany({ body: { ...change, ids } });
    reportResults(await sendInParts(entries, send));
  }

  const dialog = question && (
    <OptionDialog
      title={question.title}
      options={question.options}
      chosen={[]}
      onPick={question.answer}
      onClose={() => question.answer(null)}
    />
  );
  return { decide, dialog };
}
