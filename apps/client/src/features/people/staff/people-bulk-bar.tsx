import type { BulkResult } from '@finlit/shared/api/endpoint';
import { limits } from '@finlit/shared/limits';
import { type BulkAction, bulkActions } from '@finlit/shared/people/bulk-actions';
import type { User } from '@finlit/shared/profile/contract';
import { countOf } from '@finlit/shared/text/counts';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { BulkBar } from '#/ui/bulk';
import { Button } from '#/ui/button';
import { actionWords, agreeTo, appliesTo } from './action-words';

export function PeopleBulkBar({
  people,
  onDone,
}: {
  people: User[];
  onDone(result: BulkResult): void;
}): ReactNode {
  const send = useWrite('POST /users/bulk');

  async function act(action: BulkAction): Promise<void> {
    if (!(await agreeTo(action, countOf(people.length, 'person', 'people')))) return;
    const results: BulkResult['results'] = [];
    for (let start = 0; start < people.length; start += limits.bulkItems) {
      const ids = people.slice(start, start + limits.bulkItems).map(({ id }) => id);
      results.push(...(await send({ body: { action, ids } })).results);
    }
    onDone({ results });
  }

  return (
    <BulkBar count={people.length}>
      {bulkActions
        .filter((action) => people.some(appliesTo[action]))
        .map((action) => (
          <Button
            key={action}
            compact
            needsNetwork
            kind={actionWords[action].destructive ? 'danger' : 'secondary'}
            label={actionWords[action].label}
            onPress={() => act(action)}
          />
        ))}
    </BulkBar>
  );
}
