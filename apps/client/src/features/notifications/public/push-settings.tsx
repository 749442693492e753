import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { push } from '#/platform/push';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';
import { homeScreenSteps } from '../home-screen-steps';
import { usePushPermission } from '../use-push-permission';

const wordings = {
  phone: {
    title: 'Notifications are off on this phone',
    advice: 'Turn them on to get reminders on your lock screen. They still show up in the app.',
  },
  browser: {
    title: 'Notifications are off in this browser',
    advice: 'Turn them on to get reminders when the app is closed. They still show up in the app.',
  },
};

const howToUnblock =
  "They are blocked. Allow them for this site in your browser's settings, or your phone's. On a school's computer, the school may have to.";

/** For Profile: how to turn notifications on here, and in a browser, which may be shared, how to turn them off. */
export function PushSettings(): ReactNode {
  const { permission, turnOn, turnOff } = usePushPermission();
  const { title, advice } = wordings[push.device];
  const isBrowser = push.device === 'browser';
  const off = (words: string, action?: ReactNode): ReactNode => (
    <Notice status="warning" icon={BellOff} title={title} action={action}>
      {words}
    </Notice>
  );

  if (permission === 'needs-home-screen') return off(homeScreenSteps);
  if (permission === 'unasked') {
    return off(
      advice,
      <Button
        kind="secondary"
        compact
        label="Turn on notifications"
        onPress={turnOn}
        needsNetwork={isBrowser}
      />,
    );
  }
  if (permission === 'blocked') {
    return push.openSettings
      ? off(advice, <Button kind="secondary" compact label="Open settings" onPress={push.openSettings} />)
      : off(howToUnblock);
  }
  if (permission !== 'granted' || !isBrowser) return null;
  return (
    <Notice
      icon={BellRing}
      title="Notifications are on in this browser"
      action={<Button kind="secondary" compact label="Turn off notifications" onPress={turnOff} />}
    >
      They stop when you sign out.
    </Notice>
  );
}
