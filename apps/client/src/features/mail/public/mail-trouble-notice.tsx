import type { MailTrouble } from '@finlit/shared/mail/contract';
import { formatMoment } from '@finlit/shared/time/format';
import type { ReactNode } from 'react';
import { useConfig } from '#/api/me';
import { deviceTimeZone } from '#/platform/time-zone';
import { Notice } from '#/ui/status';

export function MailTroubleNotice({
  trouble,
  action,
}: {
  trouble: MailTrouble;
  action?: ReactNode;
}): ReactNode {
  // Clerk sends its own codes.
  const codes = useConfig().data?.clerkPublishableKey ? '' : 'sign-in codes and ';
  return (
    <Notice status="danger" title="Email isn't going out" action={action}>
      {`Nothing has gone out since ${formatMoment(trouble.since, deviceTimeZone())}, including ${codes}guardians' forms. We try each email again until it expires. Tell whoever runs your server:\n${trouble.fault}`}
    </Notice>
  );
}
