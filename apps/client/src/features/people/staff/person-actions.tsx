import { type BulkAction, bulkActions } from '@finlit/shared/people/bulk-actions';
import type { User } from '@finlit/shared/profile/contract';
import type { ReactNode } from 'react';
import { toast } from '#/platform/toast';
import { Button, type ButtonProps } from '#/ui/button';
import { ListRow, Section } from '#/ui/list';
import { goBack } from '#/ui/screen';
import { useChange } from '#/ui/use-change';
import { actionWords, appliesTo, questionFor } from './action-words';

export function ActionButton({
  action,
  person,
  kind,
}: { action: BulkAction; person: User } & Pick<ButtonProps, 'kind'>): ReactNode {
  const { label, done, destructive } = actionWords[action];
  const send = useChange(action === 'delete' ? 'DELETE /users/:id' : `POST /users/:id/${action}`);

  async function act(): Promise<void> {
    await send({ params: { id: person.id } }, questionFor(action, person.name));
    toast(done);
    if (action === 'delete') goBack('/console/people');
  }
  return (
    <Button
      compact
      needsNetwork
      kind={kind ?? (destructive ? 'danger' : 'secondary')}
      label={label}
      onPress={act}
    />
  );
}

const rows: Partial<Record<BulkAction, { title: string; detail: string }>> = {
  graduate: { title: 'Make her an alumna', detail: 'She keeps her cohorts.' },
  suspend: { title: 'Pause this account', detail: 'It signs her out at once.' },
  delete: { title: 'Erase this account', detail: "It can't be undone." },
};

export function AccountActions({ person }: { person: User }): ReactNode {
  return (
    <Section title="Account">
      {bulkActions.map((action) => {
        const row = rows[action];
        if (!row || !appliesTo[action](person)) return null;
        return <ListRow key={action} {...row} actions={<ActionButton action={action} person={person} />} />;
      })}
    </Section>
  );
}
