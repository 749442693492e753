import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

/** `blocked` can be undone only in the phone's settings. */
export type PushPermission = 'granted' | 'unasked' | 'blocked' | 'unsupported';

export interface Push {
  permission(): Promise<PushPermission>;
  askPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Needs permission, a connection and a build with an Expo project id. */
  token(): Promise<string>;
  /** Also reports the tap that started the app. Gives the function that stops listening. */
  listen(listeners: {
    onTap(data: Record<string, unknown>): void;
    onArrival(): void;
    onNewToken(): void;
  }): () => void;
  /** Takes what has arrived off the lock screen. */
  dismissAll(): Promise<void>;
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
  async token() {
    await createChannel();
    // Asking for the device's token again would fire the listener below, and so on without end.
    return (await Notifications.getExpoPushTokenAsync({ devicePushToken: deviceToken })).data;
  },
  listen({ onTap, onArrival, onNewToken }) {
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
        if (isNew) onNewToken();
      }),
    ];
    open(Notifications.getLastNotificationResponse());
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
