import { join } from 'node:path';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getRouteInfoFromState } from 'expo-router/build/global-state/getRouteInfoFromState';
import { navigationRef } from 'expo-router/build/global-state/navigationRef';
import { getMockContext } from 'expo-router/testing-library';
import { getDefaultStore } from 'jotai';
import { createElement } from 'react';
import { StyleSheet } from 'react-native';
import { sessionAtom } from '#/api/session';
import type { Driver } from '../driver';
import { current, newHardware } from './hardware';

interface PhoneDriver extends Driver {
  hardware: ReturnType<typeof newHardware>;
}

const routes = join(__dirname, '../../apps/client/src/app');
let running: { leave(): void } | null = null;

export async function quitApp(): Promise<void> {
  running?.leave();
  running = null;
  await cleanup();
  const session = getDefaultStore().get(sessionAtom);
  session?.stopSaving();
  session?.queryClient.clear();
  getDefaultStore().set(sessionAtom, null);
  current.connectionListeners.clear();
}

async function eventually<Result>(what: string, look: () => Result): Promise<Result> {
  try {
    return await waitFor(look, { timeout: 30_000, interval: 30 });
  } catch {
    const words = screen
      .queryAllByText(/./)
      .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
    throw new Error(`Could not ${what}. The screen says:\n${words.join('\n')}`);
  }
}

function last<Item>(items: Item[]): Item {
  if (items.length === 0) throw new Error('Not found');
  return items[items.length - 1] as Item;
}

/** The control itself, or the nearest one around its words. The newest dialog comes last in the tree. */
function findControl(name: string | RegExp) {
  const controls = [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)].flatMap((found) => {
    let element: typeof found | null = found;
    while (element && !element.props.onClick) element = element.parent;
    return element ? [element] : [];
  });
  const modal = screen.container.queryAll((element) => element.props['aria-modal']).at(-1);
  const [first] = modal
    ? controls.filter((control) => modal.queryAll((element) => element === control).length > 0)
    : controls;
  if (!first) throw new Error('Not found');
  return first;
}

const isDisabled = (control: ReturnType<typeof findControl>): boolean =>
  Boolean(control.props.accessibilityState?.disabled);

/** Rows that have just moved take no press for a moment. */
const isResting = (control: ReturnType<typeof findControl>): boolean =>
  StyleSheet.flatten(control.props.style)?.pointerEvents === 'none';

/** One JavaScript engine runs every phone, so turning to another phone quits this one's app and launches hers. */
export function createPhoneDriver(): PhoneDriver {
  const hardware = newHardware();
  let path = '/';

  async function launch(): Promise<void> {
    current.hardware = hardware;
    // renderRouter would turn on fake timers, and a real server needs real ones.
    await render(createElement(ExpoRoot, { context: getMockContext(routes), location: path }));
    running = {
      leave() {
        if (navigationRef.isReady())
          path = getRouteInfoFromState(navigationRef.getRootState()).pathnameWithParams;
      },
    };
  }

  async function look<Result>(what: string, find: () => Result): Promise<Result> {
    if (current.hardware !== hardware || !running) {
      await quitApp();
      await launch();
    }
    return eventually(what, find);
  }

  async function press(name: string | RegExp): Promise<void> {
    const control = await look(`press "${name}"`, () =>
      last([findControl(name)].filter((found) => !isDisabled(found) && !isResting(found))),
    );
    await fireEvent.press(control);
  }

  return {
    hardware,
    press,
    async open(address) {
      await quitApp();
      path = address;
      await launch();
    },
    async type(label, text) {
      const inputs = () => screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput');
      await fireEvent.changeText(await look(`type in "${label}"`, () => last(inputs())), text);
    },
    async choose(label, option) {
      await press(new RegExp(`^${label}: `));
      await press(option);
    },
    async pick(label, value) {
      await press(new RegExp(`^${label}: `));
      const picker = await look(`find the picker of "${label}"`, () => screen.getByTestId(`${label} picker`));
      await fireEvent(
        picker,
        'valueChange',
        {},
        new Date(value.includes(':') ? `2000-01-01T${value}:00Z` : value),
      );
    },
    see: async (text) =>
      void (await look(`see "${text}"`, () => screen.getAllByText(text, { exact: false }))),
    notSee: (text) =>
      look(`stop seeing "${text}"`, () =>
        expect(screen.queryAllByText(text, { exact: false })).toHaveLength(0),
      ),
    notSeeControl: (name) =>
      look(`see "${name}" go`, () => expect(screen.queryAllByLabelText(name)).toHaveLength(0)),
    seeDisabled: (name) =>
      look(`find "${name}" disabled`, () => expect(isDisabled(findControl(name))).toBe(true)),
    async setOffline(isOffline) {
      hardware.isOnline = !isOffline;
      if (current.hardware !== hardware) return;
      await act(async () => {
        for (const listener of current.connectionListeners) listener({ isConnected: !isOffline });
      });
    },
  };
}
