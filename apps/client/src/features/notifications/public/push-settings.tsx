import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { push } from '#/platform/push';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';
import { usePushPermission } from '../use-push-permission';

/** For Profile. It shows only on a phone that does not allow notifications. */
export function PushSettings(): ReactNode {
  const { permission, ask } = usePushPermission();
  if (permission !== 'blocked' && permission !== 'unasked') return null;
  const action =
    permission === 'blocked' ? (
      <Button kind="secondary" compact label="Open settings" onPress={push.openSettings} />
    ) : (
      <Button kind="secondary" compact label="Turn on notifications" onPress={ask} />
    );
  return (
    <Notice status="warning" icon={BellOff} title="Notifications are off on this phone" action={action}>
      Turn them on to get reminders on your lock screen. They still show up in the app.
    </Notice>
  );
}
