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

export function Rsvp({
  event,
  now,
}: {
  event: ScheduleItem & { rsvpCount?: number };
  now: number;
}): ReactNode {
  const { id, going, rsvpCount, withheld } = event;
  const { notifyReminders } = useMe();
  const add = useWrite('PUT /sessions/:id/rsvp');
  const remove = useWrite('DELETE /sessions/:id/rsvp');

  async function answer(): Promise<void> {
    await (going ? remove : add)({ params: { id } });
    toast(going ? 'RSVP removed' : "You're on the list");
  }

  const willRemind = notifyReminders && hasReminderAhead(Date.parse(event.startsAt), now);
  const promise = willRemind ? "we'll remind you before it starts." : "we'll tell you if it moves.";
  return (
    <Section title="RSVP" note={rsvpCount ? `${countOf(rsvpCount, 'person', 'people')} going` : null}>
      <ListRow
        leading={<IconTile glyph={going ? CircleCheck : Ticket} />}
        title={going ? "You're going" : 'Will you be there?'}
        detail={going ? `You're on the list, and ${promise}` : `Say yes, and ${promise}`}
        actions={
          <Button
            kind={going ? 'secondary' : 'primary'}
            compact
            label={going ? "I can't go" : "I'll be there"}
            onPress={answer}
            disabled={!going && withheld === 'consent'}
            needsNetwork
          />
        }
      />
    </Section>
  );
}
