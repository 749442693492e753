// A phone often reloads the app on the way back from the mail app, so the address that awaits a code is saved.

import { codeLifetime } from '@finlit/shared/sign-in/rules';
import { deviceStore } from '#/platform/storage';

const name = 'awaited-code';

export interface AwaitedCode {
  email: string;
  /** Why the code may not come. */
  warning: string | null;
}

export function forgetAwaitedCode(): Promise<void> {
  return deviceStore.remove(name);
}

export function saveAwaitedCode(awaited: AwaitedCode): Promise<void> {
  return deviceStore.set(name, { ...awaited, until: Date.now() + codeLifetime });
}

export async function readAwaitedCode(): Promise<AwaitedCode | null> {
  const saved = await deviceStore.get<AwaitedCode & { until: number }>(name);
  if (saved && saved.until > Date.now()) return saved;
  await forgetAwaitedCode();
  return null;
}
