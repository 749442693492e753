import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { tooOldAtom } from '#/api/release';
import { releases } from '#/platform/releases';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';

const updateReadyAtom = atom(false);

export function watchForUpdates(): void {
  releases.watch(() => getDefaultStore().set(updateReadyAtom, true));
}

/** The next visit uses the new release anyway. Restarting unasked could lose what she is typing. */
export function UpdateNotice(): ReactNode {
  const isReady = useAtomValue(updateReadyAtom);
  // The screen's own notice then has the same button.
  if (useAtomValue(tooOldAtom) || !isReady) return null;
  return (
    <Notice
      title="A new version is ready"
      action={<Button kind="secondary" compact label="Update now" onPress={releases.restart} />}
    />
  );
}
