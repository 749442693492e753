import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = folders.flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
}

/** Real browsers keep a page alive for the Back button. Playwright turns that off, as it cannot follow such a page well. */
export function launchChromium({ keepsPagesForBack = false } = {}): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
    ignoreDefaultArgs: keepsPagesForBack ? ['--disable-back-forward-cache'] : [],
  });
}

export const phone = { width: 390, height: 844 };
export const laptop = { width: 1280, height: 800 };
