import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { lazy, type ReactNode, Suspense } from 'react';

const messagesAtom = atom<string[]>([]);
// The toast library stays out of the first load: it arrives with the first toast.
const Toasts = lazy(async () => ({ default: (await import('./web-toasts')).WebToasts }));

export function toast(title: string): void {
  getDefaultStore().set(messagesAtom, (messages) => [...messages, title]);
}

export function ToastHost(): ReactNode {
  const messages = useAtomValue(messagesAtom);
  return <Suspense>{messages.length > 0 && <Toasts messages={messages} />}</Suspense>;
}
