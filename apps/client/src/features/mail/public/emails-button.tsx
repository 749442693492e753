import type { UnsentEmails } from '@finlit/shared/mail/contract';
import { countOf } from '@finlit/shared/text/counts';
import { type ReactNode, useState } from 'react';
import { Button } from '#/ui/button';
import { Dialog } from '#/ui/dialog';
import { Row } from '#/ui/layout';
import { Badge } from '#/ui/status';
import { EmailList } from './email-list';

export function UnsentBadges({ unsent: { waiting, missed } }: { unsent: UnsentEmails }): ReactNode {
  if (waiting + missed === 0) return null;
  return (
    <Row wrap gap="xs">
      {missed > 0 && <Badge status="danger" label={`${countOf(missed, 'email')} didn't go out`} />}
      {waiting > 0 && <Badge status="info" label={`${countOf(waiting, 'email')} waiting`} />}
    </Row>
  );
}

interface Props {
  /** An announcement or an import. */
  sourceId: string;
  about: string;
  kind?: 'quiet' | 'secondary';
}

export function EmailsButton({ sourceId, about, kind = 'quiet' }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        compact
        label="See emails"
        fullLabel={`See emails: ${about}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={`Emails: ${about}`} onClose={() => setOpen(false)} tall>
          <EmailList sourceId={sourceId} />
        </Dialog>
      )}
    </>
  );
}
