import type { SessionSummary } from '@finlit/shared/schedule/contract';
import { type SeriesScope, sessionNouns } from '@finlit/shared/schedule/kinds';
import { countOf } from '@finlit/shared/text/counts';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { Dialog } from '#/ui/dialog';
import { QueryView } from '#/ui/query-view';
import { Text } from '#/ui/text';
import { ScopeField } from './scope-field';

export function CancelDialog({ session, onClose }: { session: SessionSummary; onClose(): void }): ReactNode {
  const [scope, setScope] = useState<SeriesScope>('one');
  const call = { params: { id: session.id }, query: { scope } };
  const reach = useRead('GET /sessions/:id/cancellation', call);
  const cancel = useWrite('DELETE /sessions/:id');

  async function confirm(): Promise<void> {
    await cancel(call);
    toast('Cancelled');
    onClose();
  }

  const footer = (
    <>
      <Button kind="secondary" label="Keep it" onPress={onClose} />
      <Button kind="danger" label="Yes, cancel" onPress={confirm} disabled={!reach.data} needsNetwork />
    </>
  );
  return (
    <Dialog title={`Cancel “${session.title}”?`} onClose={onClose} footer={footer}>
      {session.seriesId && <ScopeField value={scope} onChange={setScope} />}
      <QueryView query={reach} skeletonRows={1}>
        {({ sessions, people }) => (
          <Text>
            {countOf(sessions, sessionNouns[session.kind])} will leave every schedule, along with anything
            attached.{' '}
            {people === 0 ? 'Nobody needs to be told.' : `We'll tell ${countOf(people, 'person', 'people')}.`}{' '}
            This can't be undone.
          </Text>
        )}
      </QueryView>
    </Dialog>
  );
}
