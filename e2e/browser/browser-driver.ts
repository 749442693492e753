import type { Locator, Page } from 'playwright-core';
import type { Driver } from '../driver';
import { controls, usableArea } from './selectors';

export interface BrowserDriver extends Driver {
  page: Page;
  /** How many presses and field entries she has made. */
  steps(): number;
}

export function createBrowserDriver(page: Page, url: string): BrowserDriver {
  let steps = 0;
  const area = () => page.locator(usableArea).last();
  const shown = (locator: Locator) => locator.filter({ visible: true });
  const words = (text: string) => shown(page.getByText(text));
  const field = (label: string) => shown(area().getByLabel(label, { exact: true })).last();
  const control = (name: string) => {
    const all = area().locator(controls);
    const labelled = all.and(page.getByLabel(name, { exact: true }));
    return shown(labelled.or(all.filter({ has: page.getByText(name, { exact: true }) }))).first();
  };

  /** A failure says what was on the screen. */
  async function attempt(what: string, action: () => Promise<unknown>): Promise<void> {
    try {
      await action();
    } catch (cause) {
      throw new Error(
        `Could not ${what} at ${page.url()}. The screen says:\n${await page.locator('body').innerText()}`,
        { cause },
      );
    }
  }
  function step(what: string, action: () => Promise<unknown>): Promise<void> {
    steps++;
    return attempt(what, action);
  }

  const driver: BrowserDriver = {
    page,
    steps: () => steps,
    open: (path) => attempt(`open ${path}`, () => page.goto(url + path)),
    press: (name) => step(`press "${name}"`, () => control(name).click()),
    type: (label, text) => step(`type in "${label}"`, () => field(label).fill(text)),
    pick: (label, value) => driver.type(label, value),
    async choose(label, option) {
      await step(`open "${label}"`, () =>
        shown(area().locator(`[aria-label^="${label}: "]`))
          .first()
          .click(),
      );
      await driver.press(option);
    },
    see: (text) => attempt(`see "${text}"`, () => words(text).first().waitFor()),
    notSee: (text) =>
      attempt(`stop seeing "${text}"`, () => words(text).first().waitFor({ state: 'detached' })),
    notSeeControl: (name) => attempt(`see "${name}" go`, () => control(name).waitFor({ state: 'detached' })),
    seeDisabled: (name) =>
      attempt(`find "${name}" disabled`, () =>
        control(name).and(page.locator('[aria-disabled=true]')).waitFor(),
      ),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
  };
  return driver;
}
