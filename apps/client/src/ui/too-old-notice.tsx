import type { ReactNode } from 'react';
import { releases } from '#/platform/releases';
import { Button } from './button';
import { Notice } from './status';

export function TooOldNotice(): ReactNode {
  const { advice, label, act } = releases.wayForward;
  return (
    <Notice
      status="warning"
      title="This version of the app is too old"
      action={<Button kind="secondary" compact label={label} onPress={act} />}
    >
      {advice} Until then it shows only what it has saved, and can't send anything.
    </Notice>
  );
}
