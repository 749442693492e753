import { strict as assert } from 'node:assert';
import { by, device, element, waitFor } from 'detox';
import { type Backstage, type Driver, signIn } from '../driver';
import type { Gate } from './gate';

const patience = 30_000;
// Detox matches a pattern against the whole text.
const literal = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const holding = (text: string) => element(by.text(new RegExp(`.*${literal(text)}.*`, 'is')));

/** The first match, scrolled into view. */
async function reach(matcher: Detox.NativeMatcher): Promise<Detox.NativeElement> {
  const found = element(matcher).atIndex(0);
  await waitFor(found).toExist().withTimeout(patience);
  await waitFor(found)
    .toBeVisible()
    .whileElement(by.id('scroll').withDescendant(matcher))
    .scroll(250, 'down')
    .catch(() => {});
  return found;
}

async function pickOnAndroid(value: string): Promise<void> {
  const ui = device.getUiDevice();
  if (value.includes(':')) {
    const [hours = 0, minutes = 0] = value.split(':').map(Number);
    await element(by.label('Switch to text input mode for the time input.')).tap();
    const boxes = element(by.type('android.widget.EditText'));
    await boxes.atIndex(0).replaceText(String(hours % 12 || 12));
    await boxes.atIndex(1).replaceText(String(minutes));
    await element(by.type('android.widget.Spinner')).tap();
    await ui.pressDPadDown();
    if (hours >= 12) await ui.pressDPadDown();
    await ui.pressEnter();
  } else {
    await element(by.type('android.widget.DatePicker')).setDatePickerDate(value, 'yyyy-MM-dd');
  }
  await element(by.text('OK')).tap();
}

let inHand: Driver | null = null;

/** There is one simulator, so turning to another person reinstalls the app and signs her in again. */
export function createDetoxDriver(backstage: Backstage, gate: Gate): Driver {
  let email: string | null = null;

  async function takeUp(): Promise<void> {
    if (inHand === driver) return;
    inHand = driver;
    await device.launchApp({ delete: true, newInstance: true, permissions: { notifications: 'YES' } });
    if (email) await signIn(driver, backstage, email);
  }
  async function find(matcher: Detox.NativeMatcher): Promise<Detox.NativeElement> {
    await takeUp();
    return reach(matcher);
  }
  const openPicker = async (label: string) =>
    (await find(by.label(new RegExp(`${literal(label)}: .*`)))).tap();

  const driver: Driver = {
    async open(path) {
      await takeUp();
      await device.launchApp({ newInstance: true, url: `finlit://${path}` });
    },
    press: async (name) => (await find(by.label(name))).tap(),
    async type(label, text) {
      if (label === 'Email') email ??= text;
      await (await find(by.id(`${label} field`))).replaceText(text);
    },
    async choose(label, option) {
      await openPicker(label);
      await (await find(by.text(option))).tap();
    },
    async pick(label, value) {
      await openPicker(label);
      if (device.getPlatform() === 'android') return pickOnAndroid(value);
      const instant = value.includes(':') ? `2000-01-01T${value}:00Z` : `${value}T00:00:00Z`;
      await (await find(by.id(`${label} picker`))).setDatePickerDate(instant, 'ISO8601');
    },
    async see(text) {
      await takeUp();
      await waitFor(holding(text).atIndex(0)).toExist().withTimeout(patience);
    },
    async notSee(text) {
      await takeUp();
      await waitFor(holding(text)).not.toBeVisible().withTimeout(patience);
    },
    notSeeControl: (name) =>
      waitFor(element(by.label(name)))
        .not.toExist()
        .withTimeout(patience),
    async seeDisabled(name) {
      const attributes = await (await find(by.label(name))).getAttributes();
      assert.equal('enabled' in attributes && attributes.enabled, false);
    },
    setOffline: async (isOffline) => gate.setShut(isOffline),
  };
  return driver;
}
