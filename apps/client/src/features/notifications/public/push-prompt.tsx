import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useEffect, useState } from 'react';
import { push } from '#/platform/push';
import { accountStore } from '#/platform/storage';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';
import { homeScreenSteps } from '../home-screen-steps';
import { usePushPermission } from '../use-push-permission';

const answeredKey = 'push-prompt-answered';

/**
 * For Home, once she has something to hear about. A phone or a browser shows its own question only once,
 * so that is kept until she has said yes to this one.
 */
export function PushPrompt(): ReactNode {
  const { permission, turnOn } = usePushPermission();
  const [isAnswered, setAnswered] = useState(true);
  useEffect(() => void accountStore.get(answeredKey).then((saved) => setAnswered(saved !== null)), []);
  const canAsk = permission === 'unasked';
  if (isAnswered || !(canAsk || permission === 'needs-home-screen')) return null;

  async function answer(wantsThem: boolean): Promise<void> {
    if (wantsThem) await turnOn();
    setAnswered(true);
    await accountStore.set(answeredKey, true);
  }
  const isBrowser = push.device === 'browser';
  const actions = (
    <>
      {canAsk && (
        <Button compact label="Turn on notifications" onPress={() => answer(true)} needsNetwork={isBrowser} />
      )}
      <Button kind={canAsk ? 'quiet' : 'secondary'} compact label="Not now" onPress={() => answer(false)} />
    </>
  );
  const offer = `Get a reminder the day before and an hour before, and hear when your plans change.${
    isBrowser ? ' They stop when you sign out.' : ''
  }`;
  return (
    <Notice icon={BellRing} title="Never miss a session" action={actions}>
      {canAsk ? offer : homeScreenSteps}
    </Notice>
  );
}
