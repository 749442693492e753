import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';
import { type SetupStep, setupSteps } from './setup-steps';

/** During the first run, leads on from the screen of a step that is done. */
export function NextStep({ after }: { after: SetupStep['done'] }): ReactNode {
  const setup = useRead('GET /overview').data?.setup;
  if (!setup?.[after] || setup.hasOpened) return null;
  const next = setupSteps.find(({ done }) => !setup[done]);
  return (
    next && (
      <Notice
        status="success"
        title="This step is done"
        action={<Button compact label={`Next: ${next.title}`} href={next.href} />}
      />
    )
  );
}
