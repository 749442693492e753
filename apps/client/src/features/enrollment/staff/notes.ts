import type { QueueEntry } from '@finlit/shared/enrollment/contract';
import type { SeatObstacle } from '@finlit/shared/enrollment/rules';
import { attentionNames, isActive } from '@finlit/shared/enrollment/statuses';

const obstacleNames: Record<SeatObstacle, string> = {
  'not-a-student': 'No longer a student',
  'other-school': attentionNames['left-school'],
  suspended: 'Suspended',
};

const waysBack: Record<SeatObstacle, string> = {
  'not-a-student': 'To undo it, change her role back to Student.',
  'other-school': 'To undo it, change her school back, then reopen it.',
  suspended: 'To reopen it, restore her account first.',
};

/** What staff should know of a registration beyond its status. */
export function noteOn({
  status,
  lapsed,
  obstacle,
  keepsSeat,
  programEnded,
}: QueueEntry): string | undefined {
  if (programEnded) return undefined;
  if (lapsed) return `Ended by a change of role or school. ${obstacle ? waysBack[obstacle] : ''}`.trim();
  if (keepsSeat) return attentionNames['keeps-seat'];
  return obstacle && isActive(status) ? obstacleNames[obstacle] : undefined;
}
