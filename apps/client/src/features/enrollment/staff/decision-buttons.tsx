import type { QueueEntry } from '@finlit/shared/enrollment/contract';
import type { ReactNode } from 'react';
import { Button } from '#/ui/button';
import { type Decision, decisionsFor } from './decisions';
import type { Deciding } from './use-decide';

const givesSeat = ({ status, isMove }: Decision): boolean => status === 'approved' && !isMove;

interface Props extends Pick<Deciding, 'decide'> {
  entries: QueueEntry[];
  /** What they are called in each button's full label. */
  name: string;
}

export function DecisionButtons({ entries, name, decide }: Props): ReactNode {
  return decisionsFor(entries).map((decision) => (
    <Button
      key={decision.label}
      compact
      kind={givesSeat(decision) ? 'primary' : 'secondary'}
      label={decision.label}
      fullLabel={`${decision.label} ${name}`}
      disabled={
        givesSeat(decision) && entries.every(({ seatsLeft, obstacle }) => seatsLeft === 0 || obstacle)
      }
      onPress={() => decide(decision, entries)}
      needsNetwork
    />
  ));
}
