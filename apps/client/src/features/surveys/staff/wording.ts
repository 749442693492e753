import type { Survey } from '@finlit/shared/surveys/contract';
import type { Audience, Stage } from '@finlit/shared/surveys/names';
import type { Status } from '#/ui/theme';

export const audienceNames: Record<Audience, string> = { students: "A term's students", alumnae: 'Alumnae' };

interface StageWords {
  label: string;
  status: Status;
  /** The step that leaves this stage, and what it does. */
  step?: { action: string; message: string };
}

const close = {
  action: 'Close survey',
  message: 'Nobody else can answer, and it cannot be opened again.',
};

const forStudents: Record<Stage, StageWords> = {
  draft: {
    label: 'Draft',
    status: 'neutral',
    step: {
      action: 'Open before round',
      message: 'Every approved student in the term is notified. From then on, the questions cannot change.',
    },
  },
  before: {
    label: 'Before round open',
    status: 'success',
    step: {
      action: 'Close before round',
      message: 'A student who has not answered yet will be left out of the gains. It cannot be opened again.',
    },
  },
  between: {
    label: 'Between rounds',
    status: 'info',
    step: {
      action: 'Open after round',
      message: 'Every approved student in the term is notified, and gets the same questions again.',
    },
  },
  after: { label: 'After round open', status: 'success', step: close },
  closed: { label: 'Closed', status: 'neutral' },
};

const forAlumnae: Record<Stage, StageWords> = {
  ...forStudents,
  draft: { ...forStudents.draft, step: { action: 'Open survey', message: 'Every alumna is notified.' } },
  after: { ...forStudents.after, label: 'Open' },
};

export function stageWords({ audience, stage }: Survey): StageWords {
  return (audience === 'alumnae' ? forAlumnae : forStudents)[stage];
}
