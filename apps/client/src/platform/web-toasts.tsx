import { toast } from 'burnt';
import { Toaster } from 'burnt/web';
import { type ReactNode, useEffect, useRef } from 'react';

const style = {
  fontFamily: 'Public Sans',
  fontSize: 15,
  borderRadius: 6,
  gap: 14,
  pointerEvents: 'none',
} as const;

/** Shows each message of a growing list once. */
export function WebToasts({ messages }: { messages: string[] }): ReactNode {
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
      mobileOffset={{ bottom: 84 }}
      toastOptions={{ style }}
    />
  );
}
