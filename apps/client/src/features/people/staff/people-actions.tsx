import { type BulkAction, bulkActions } from '@finlit/shared/people/bulk-actions';
import type { User } from '@finlit/shared/profile/contract';
import { countOf } from '@finlit/shared/text/counts';
import type { ReactNode } from 'react';
import { sendInParts } from '#/api/send-in-parts';
import { reportResults } from '#/ui/bulk';
import { Button } from '#/ui/button';
import type { Selected } from '#/ui/query-table';
import { useChange } from '#/ui/use-change';
import { actionWords, appliesTo, questionFor } from './action-words';

export function PeopleActions({ selected, clear }: Selected<User>): ReactNode {
  const send = useChange('POST /users/bulk');

  async function act(action: BulkAction): Promise<void> {
    reportResults(
      await sendInParts(selected, (ids) =>
        send({ body: { action, ids } }, questionFor(action, countOf(ids.length, 'person', 'people'))),
      ),
    );
    clear();
  }

  return bulkActions
    .filter((action) => selected.some(appliesTo[action]))
    .map((action) => (
      <Button
        key={action}
        compact
        needsNetwork
        kind={actionWords[action].destructive ? 'danger' : 'secondary'}
        label={actionWords[action].label}
        onPress={() => act(action)}
      />
    ));
}
