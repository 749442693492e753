import { roleGroupNames, roleNames } from '@finlit/shared/people/roles';
import type { Session } from '@finlit/shared/schedule/contract';
import { sessionNouns } from '@finlit/shared/schedule/kinds';
import { formatCount } from '@finlit/shared/text/counts';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { SessionResources } from '#/features/resources/staff/session-resources';
import { Button } from '#/ui/button';
import { EmptyNote } from '#/ui/empty-state';
import { Avatar, ListRow, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Text } from '#/ui/text';
import { CancelDialog } from './cancel-dialog';
import { SessionDialog } from './session-dialog';

export function StaffActions({ session }: { session: Session }): ReactNode {
  const [open, setOpen] = useState<'edit' | 'cancel'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <Button
        kind="secondary"
        compact
        icon={Pencil}
        label="Edit"
        onPress={() => setOpen('edit')}
        needsNetwork
      />
      <Button
        kind="danger"
        compact
        label={`Cancel ${sessionNouns[session.kind]}`}
        onPress={() => setOpen('cancel')}
        needsNetwork
      />
      {open === 'edit' && <SessionDialog kind={session.kind} session={session} onClose={close} />}
      {open === 'cancel' && <CancelDialog session={session} onClose={close} />}
    </>
  );
}

function GuestList({ event }: { event: Session }): ReactNode {
  const guests = useList('GET /sessions/:id/rsvps', { params: { id: event.id } });
  const invited = event.audience.map((role) => roleGroupNames[role].toLowerCase()).join(', ');
  return (
    <Section
      title={`${formatCount(event.rsvpCount)} going`}
      action={
        <Text variant="small" color="muted">
          Open to {invited}
        </Text>
      }
    >
      <QueryView
        query={guests}
        skeletonRows={1}
        empty={<EmptyNote>People who RSVP will be listed here.</EmptyNote>}
      >
        {(people) =>
          people.map(({ id, name, role }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              detail={roleNames[role]}
              href={`/console/people/${id}`}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}

export function StaffSections({ session }: { session: Session }): ReactNode {
  return (
    <>
      <SessionResources sessionId={session.id} />
      {session.kind === 'career_event' && <GuestList event={session} />}
    </>
  );
}
