import { atom, getDefaultStore } from 'jotai';
import type { ReactNode } from 'react';

export interface Question {
  title: string;
  /** What the action affects. */
  message: ReactNode;
  /** The action's own verb, such as "Delete program". */
  action: string;
  /** Null leaves only the action. */
  cancel?: string | null;
  destructive?: boolean;
}

/** Ends an action to which she has said no. Nothing failed, so nothing is shown. */
export class Declined extends Error {}

export const questionAtom = atom<(Question & { answer(agreed: boolean): void }) | null>(null);

/** Asks before acting, on the web too, where `Alert.alert` does nothing. */
export function ask(question: Question): Promise<boolean> {
  const store = getDefaultStore();
  store.get(questionAtom)?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      store.set(questionAtom, null);
      resolve(agreed);
    };
    store.set(questionAtom, { ...question, answer });
  });
}

export function tell(title: string, message: ReactNode): void {
  void ask({ title, message, action: 'OK', cancel: null });
}

export function askToDiscard(): Promise<boolean> {
  return ask({
    title: 'Discard your changes?',
    message: "What you typed hasn't been saved.",
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
}
