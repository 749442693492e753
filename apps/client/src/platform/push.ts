import type { DeviceInput } from '@finlit/shared/delivery/inputs';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

/** `blocked` can be undone only in the phone's or the browser's settings. */
export type PushPermission = 'granted' | 'unasked' | 'blocked' | 'needs-home-screen' | 'unsupported';

export interface Push {
  device: 'phone' | 'browser';
  permission(): Promise<PushPermission>;
  askPermission(userId: string): Promise<void>;
  /** Null in a browser, whose settings no page may open. */
  openSettings: (() => Promise<void>) | null;
  /** Needs permission and a connection. A phone also needs a build with an Expo project id. */
  address(readServerKey: () => Promise<string | null>): Promise<DeviceInput>;
  /** Also reports the tap that started the app. Gives the function that stops listening. */
  listen(listeners: {
    onTap(data: Record<string, unknown>): void;
    /** A tap opened a new page, which is already at its item. */
    onOpened(notificationId: string): void;
    onArrival(): void;
    /** The address, or whether there can be one, has changed. */
    onChange(): void;
  }): () => void;
  /** Takes what has arrived off the screen, and ends a browser's subscription. It needs no connection. */
  forget(): Promise<void>;
}

/** Android shows no prompt until a channel exists. The server names this one in each message. */
async function createChannel(): Promise<void> {
  if (process.env.EXPO_OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Reminders and news',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

let deviceToken: Notifications.DevicePushToken | undefined;

export const push: Push = {
  device: 'phone',
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'blocked';
  },
  async askPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async address() {
    await createChannel();
    // Asking for the device's token again would fire the listener below, and so on without end.
    return { token: (await Notifications.getExpoPushTokenAsync({ devicePushToken: deviceToken })).data };
  },
  listen({ onTap, onArrival, onChange }) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data ?? {});
    }
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(open),
      Notifications.addNotificationReceivedListener(onArrival),
      Notifications.addPushTokenListener((token) => {
        const isNew = deviceToken?.data !== token.data;
        deviceToken = token;
        if (isNew) onChange();
      }),
    ];
    open(Notifications.getLastNotificationResponse());
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },
  forget: () => Notifications.dismissAllNotificationsAsync(),
};
