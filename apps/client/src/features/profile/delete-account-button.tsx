import type { ReactNode } from 'react';
import { request } from '#/api/client';
import { endSession } from '#/api/session';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';
import { Button } from '#/ui/button';

async function deleteAccount(): Promise<void> {
  const agreed = await ask({
    title: 'Delete your account?',
    message:
      "This erases your profile, enrollments, progress and certificates, and gives up any seat that you hold. If a safety concern was reported about you, it is kept. You can't undo this.",
    action: 'Delete my account',
    cancel: 'Keep my account',
    destructive: true,
  });
  if (!agreed) return;
  await request('DELETE /me');
  await endSession({ byChoice: true });
  toast('Your account was deleted');
}

export function DeleteAccountButton(): ReactNode {
  return <Button kind="danger" compact label="Delete account" needsNetwork onPress={deleteAccount} />;
}
