import { getDefaultStore } from 'jotai';
import type { ReactNode } from 'react';
import { request } from '#/api/client';
import { mayHaveWorked } from '#/api/failure';
import { endSession, isCurrent, sessionAtom } from '#/api/session';
import {
  dropDeletionReceipt,
  newDeletionReceipt,
  wasAccountDeleted,
} from '#/features/sign-in/public/deletion-receipt';
import { toast } from '#/platform/toast';
import { ask, tell } from '#/ui/ask';
import { Button } from '#/ui/button';

/** Once her sign-in ends, for whatever reason, the receipt is checked and she is told. */
async function findOut(): Promise<void> {
  const session = getDefaultStore().get(sessionAtom);
  const isDeleted = await wasAccountDeleted().catch(() => null);
  if (!isCurrent(session)) return;
  if (isDeleted) return endSession({ byChoice: true });
  if (isDeleted === false)
    return tell("Your account isn't deleted yet", "The request didn't get through. Please try again.");
  tell(
    "We can't tell yet if it worked",
    "The connection dropped. If your account was deleted, we'll tell you when you're back online. If you're still signed in then, try again.",
  );
}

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
  try {
    await request('DELETE /me', { query: { receipt: await newDeletionReceipt() } });
  } catch (error) {
    if (!mayHaveWorked(error)) throw error;
    return findOut();
  }
  await dropDeletionReceipt();
  await endSession({ byChoice: true });
  toast('Your account was deleted');
}

export function DeleteAccountButton(): ReactNode {
  return <Button kind="danger" compact label="Delete account" needsNetwork onPress={deleteAccount} />;
}
