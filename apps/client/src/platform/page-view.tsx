import { isOnSite, siteOf } from '@finlit/shared/resources/links';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

export interface PageViewProps {
  url: string;
  onError(): void;
}

function handOff(url: string): void {
  if (siteOf(url)) void Linking.openURL(url);
}

/** Keeps to the linked site, and hands other web links to the system's browser. */
export function PageView({ url, onError }: PageViewProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      // With a narrower list, the web view itself would open other apps' links without asking us.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => {
        // A frame within the page, such as a video player, takes her nowhere.
        if (request.isTopFrame === false || isOnSite(request.url, url)) return true;
        handOff(request.url);
        return false;
      }}
      onOpenWindow={({ nativeEvent }) => handOff(nativeEvent.targetUrl)}
      onError={onError}
      onHttpError={onError}
      // On a shared phone, a site's cookies must not outlast her visit.
      incognito
      startInLoadingState
      allowsFullscreenVideo
      allowsBackForwardNavigationGestures
    />
  );
}
