import { type Browser, chromium } from 'playwright-core';
import { findProgram } from '../programs';

/** Real browsers keep a page alive for the Back button. Playwright turns that off, as it cannot follow such a page well. */
export function launchChromium({ keepsPagesForBack = false } = {}): Promise<Browser> {
  return chromium.launch({
    executablePath: findProgram('CHROMIUM', 'chromium', 'chromium-browser', 'google-chrome'),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
    ignoreDefaultArgs: keepsPagesForBack ? ['--disable-back-forward-cache'] : [],
  });
}

export const phone = { width: 390, height: 844 };
export const laptop = { width: 1280, height: 800 };
