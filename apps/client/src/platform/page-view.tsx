import { isOnSite, siteOf } from '@finlit/shared/resources/links';
import { type ReactNode, useRef } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

export interface PageViewProps {
  url: string;
  onError(): void;
}

function handOff(url: string): void {
  if (siteOf(url)) void Linking.openURL(url);
}

/** Keeps to the linked site, and hands other web links to the system's browser. */
export function PageView({ url, onError }: PageViewProps): ReactNode {
  /** Where the link led once it had loaded. A short link, such as youtu.be, leads to another site. */
  const landing = useRef<string | null>(null);
  const lastAllowed = useRef(url);

  /** iOS reports neither a load nor an error for a first page that is stopped, so its spinner would never end. */
  const leaveFor = (target: string): void => (landing.current ? handOff(target) : onError());

  function mayLoad({ url: target, isTopFrame }: ShouldStartLoadRequest): boolean {
    // A frame within the page, such as a video player, takes her nowhere.
    if (isTopFrame === false) return true;
    const isAllowed = landing.current
      ? isOnSite(target, url) || isOnSite(target, landing.current)
      : siteOf(target) !== null;
    if (isAllowed) lastAllowed.current = target;
    // Android does not say which frame is asking, and a frame's link to an app must not fail the page.
    if (!isAllowed && (isTopFrame || landing.current)) leaveFor(target);
    return isAllowed;
  }

  return (
    <WebView
      source={{ uri: url }}
      // With a narrower list, the web view itself would open other apps' links without asking us.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      onLoad={({ nativeEvent }) => {
        landing.current ??= nativeEvent.url;
      }}
      // iOS also reports what a hidden frame downloads.
      onFileDownload={({ nativeEvent: { downloadUrl } }) =>
        downloadUrl === lastAllowed.current && leaveFor(downloadUrl)
      }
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
