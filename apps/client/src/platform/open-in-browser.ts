import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { serverAddress } from './server-address';

/** Android gives our server's links back to this app, which claims them, unless they are sent to a browser by name. */
export async function openInBrowser(url: string): Promise<void> {
  if (process.env.EXPO_OS === 'android' && url.startsWith(`${serverAddress()}/`)) await openBrowserAsync(url);
  else await Linking.openURL(url);
}
