import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';
import { useTurnOffLink } from '../turn-off-link';

/** Her links to certificates that her record no longer earns. */
export function PausedLinks(): ReactNode {
  const turnOffLink = useTurnOffLink();
  return useRead('GET /me/paused-certificate-links').data?.links.map(({ id, programTitle, term }) => (
    <Notice
      key={id}
      status="neutral"
      title={`Your link for ${programTitle} is paused`}
      action={
        <Button kind="secondary" compact label="Turn off link" onPress={() => turnOffLink(id)} needsNetwork />
      }
    >
      {`Your ${term} record doesn't earn a certificate right now, so the link shows nothing. If that changes, it will work again, unless you turn it off.`}
    </Notice>
  ));
}
