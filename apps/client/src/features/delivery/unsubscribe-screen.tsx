import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { request } from '#/api/client';
import { Button } from '#/ui/button';
import { FrontDoor } from '#/ui/front-door';

/** It takes a press, since mail filters open every link in an email. */
export function UnsubscribeScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const [isDone, setDone] = useState(false);

  async function unsubscribe(): Promise<void> {
    await request('POST /unsubscribe/:token', { params: { token } });
    setDone(true);
  }

  if (isDone) {
    return (
      <FrontDoor pitch title="You're unsubscribed" subtitle="You can turn emails back on in your profile.">
        <Button kind="secondary" label="Open the app" href="/" />
      </FrontDoor>
    );
  }
  return (
    <FrontDoor
      pitch
      title="Stop these emails?"
      subtitle="Reminders and news will still show up in the app. Sign-in codes will still come by email."
    >
      <Button label="Unsubscribe" onPress={unsubscribe} />
    </FrontDoor>
  );
}
