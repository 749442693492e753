import type { MyConsent } from '@finlit/shared/consent/contract';
import type { ConsentStatus } from '@finlit/shared/consent/rules';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';

// Home shows this notice, and the form's validation library must stay out of the first load.
const GuardianDialog = lazy(async () => ({ default: (await import('../guardian-dialog')).GuardianDialog }));

const titles: Record<ConsentStatus, string> = {
  missing: 'Guardian consent needed',
  requested: 'Waiting for your guardian',
  expired: "Your guardian's link has expired",
  signed: 'Your guardian has signed',
  refused: "Your guardian didn't give consent",
  withdrawn: 'Your guardian withdrew consent',
};

function explain({ kind, title, status, guardianEmail, onlyStaffAsk, rsvpOnHold }: MyConsent): string {
  if (status === 'signed') return `You're all set for ${title}.`;
  const effect =
    kind === 'program'
      ? `You keep your place in ${title}, but you won't be in the cohort list or get video links until a guardian signs.`
      : `${rsvpOnHold ? 'Your RSVP is on hold. ' : ''}You can join ${title} once a guardian signs.`;
  if (status === 'requested') return `We emailed the form to ${guardianEmail}. ${effect}`;
  return onlyStaffAsk
    ? `${effect} Because a guardian has said no before, only program staff can send the form.`
    : effect;
}

export function ConsentState({ consent }: { consent: MyConsent }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const { status, subjectId, guardianEmail, onlyStaffAsk } = consent;
  const tone = status === 'requested' ? 'info' : 'warning';
  const action = status !== 'signed' && !onlyStaffAsk && (
    <Button
      kind="secondary"
      compact
      label={guardianEmail ? 'Send it again' : 'Ask my guardian'}
      onPress={() => setAsking(true)}
      needsNetwork
    />
  );
  return (
    <>
      <Notice status={status === 'signed' ? 'success' : tone} title={titles[status]} action={action}>
        {explain(consent)}
      </Notice>
      <Suspense>
        {isAsking && (
          <GuardianDialog
            initial={{ subjectId, guardianEmail: guardianEmail ?? '' }}
            onClose={() => setAsking(false)}
          />
        )}
      </Suspense>
    </>
  );
}
