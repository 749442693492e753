import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import { hasReminderAhead } from '@finlit/shared/schedule/rules';
import { countOf } from '@finlit/shared/text/counts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { useMe } from '#/api/me';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { IconTile, ListRow, Section } from '#/ui/list';

function findRsvpObstacle({ audience, withheld }: ScheduleItem, verified: boolean): string | null {
  if (!verified && audience.includes('student')) return 'You can RSVP once staff have verified you.';
  return withheld === 'consent' ? "You can't be on the list until a guardian signs." : null;
}

export function Rsvp({
  event,
  now,
}: {
  event: ScheduleItem & { rsvpCount?: number };
  now: number;
}): ReactNode {
  const { id, going, rsvpCount } = event;
  const { notifyReminders, verified } = useMe();
  const add = useWrite('PUT /sessions/:id/rsvp');
  const remove = useWrite('DELETE /sessions/:id/rsvp');

  async function answer(): Promise<void> {
    await (going ? remove : add)({ params: { id } });
    toast(going ? 'RSVP removed' : "You're on the list");
  }

  const obstacle = findRsvpObstacle(event, verified);
  const willRemind = notifyReminders && hasReminderAhead(Date.parse(event.startsAt), now);
  const promise = willRemind ? "we'll remind you before it starts." : "we'll tell you if it moves.";
  return (
    <Section title="RSVP" note={rsvpCount ? `${countOf(rsvpCount, 'person', 'people')} going` : null}>
      <ListRow
        leading={<IconTile glyph={going ? CircleCheck : Ticket} />}
        title={going ? "You're going" : 'Will you be there?'}
        detail={going ? `You're on the list, and ${promise}` : (obstacle ?? `Say yes, and ${promise}`)}
        actions={
          <Button
            kind={going ? 'secondary' : 'primary'}
            compact
            label={going ? "I can't go" : "I'll be there"}
            onPress={answer}
            disabled={!going && obstacle !== null}
            needsNetwork
          />
        }
      />
    </Section>
  );
}
