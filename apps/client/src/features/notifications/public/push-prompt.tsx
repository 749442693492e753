import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useEffect, useState } from 'react';
import { accountStore } from '#/platform/storage';
import { Button } from '#/ui/button';
import { Notice } from '#/ui/status';
import { usePushPermission } from '../use-push-permission';

const answeredKey = 'push-prompt-answered';

/**
 * For Home, once she has something to hear about. A phone shows its own question only once,
 * so that is kept until she has said yes to this one.
 */
export function PushPrompt(): ReactNode {
  const { permission, ask } = usePushPermission();
  const [isAnswered, setAnswered] = useState(true);
  useEffect(() => void accountStore.get(answeredKey).then((saved) => setAnswered(saved !== null)), []);
  if (permission !== 'unasked' || isAnswered) return null;

  async function answer(wantsThem: boolean): Promise<void> {
    if (wantsThem) await ask();
    setAnswered(true);
    await accountStore.set(answeredKey, true);
  }
  const actions = (
    <>
      <Button compact label="Turn on notifications" onPress={() => answer(true)} />
      <Button kind="quiet" compact label="Not now" onPress={() => answer(false)} />
    </>
  );
  return (
    <Notice icon={BellRing} title="Never miss a session" action={actions}>
      Get a reminder the day before and an hour before, and hear when your plans change.
    </Notice>
  );
}
