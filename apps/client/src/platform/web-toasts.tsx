import { toast } from 'burnt';
import { Toaster } from 'burnt/web';
import { type ReactNode, useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const style = {
  fontFamily: 'Public Sans',
  fontSize: 15,
  borderRadius: 6,
  gap: 14,
  pointerEvents: 'none',
} as const;

/** Shows each message of a growing list once. */
export function WebToasts({ messages }: { messages: string[] }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const shownCount = useRef(0);
  useEffect(() => {
    for (const title of messages.slice(shownCount.current)) toast({ title, preset: 'done', duration: 4 });
    shownCount.current = messages.length;
  }, [messages]);
  return (
    <Toaster
      position="bottom-center"
      theme="system"
      invert
      offset={{ bottom: 24 + bottom }}
      mobileOffset={{ bottom: 84 + bottom }}
      toastOptions={{ style }}
    />
  );
}
