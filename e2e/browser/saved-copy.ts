import type { BrowserDriver } from './browser-driver';

export const withWorker = { serviceWorkers: 'allow' } as const;

export function untilInstalled({ page }: BrowserDriver): Promise<unknown> {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Waits until each of these texts is among the answers saved on the device. */
export function untilSaved({ page }: BrowserDriver, ...texts: string[]): Promise<unknown> {
  return page.waitForFunction(
    (wanted) => wanted.every((text) => Object.values(localStorage).some((saved) => saved.includes(text))),
    texts,
  );
}
