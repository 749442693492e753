// Firefox and WebKitGTK, as installed on this computer. Each is started through its own WebDriver server.
import { type ChildProcess, type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../apps/server/src/testing/loopback';
import { zone } from '../journeys/steps';
import { findProgram } from '../programs';

export const patience = { timeout: 60_000, interval: 100 };

interface Engine {
  /** Its WebDriver server's program, and that program's arguments. */
  server(port: number, home: string): [string, string[]];
  capabilities(): object;
}

/** geckodriver already turns off updates, telemetry, safe browsing and captive-portal checks. These are the rest. */
const quietFirefox = {
  'network.connectivity-service.enabled': false,
  'network.dns.disablePrefetch': true,
  'network.prefetch-next': false,
  'network.trr.mode': 5,
  'dom.push.connection.enabled': false,
  'browser.region.network.url': '',
  'extensions.systemAddon.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  // Whatever a later release adds still cannot look up a host. The app is served at an address.
  'network.dns.disabled': true,
};

export const engines = {
  Firefox: {
    server: (port, home) => [
      findProgram('GECKODRIVER', 'geckodriver'),
      [`--port=${port}`, '--websocket-port=0', `--profile-root=${home}`],
    ],
    capabilities: () => ({
      'moz:firefoxOptions': { binary: findProgram('FIREFOX', 'firefox-esr', 'firefox'), prefs: quietFirefox },
    }),
  },
  // Its MiniBrowser makes no requests of its own.
  WebKit: {
    server: (port) => [findProgram('WEBKIT_DRIVER', 'WebKitWebDriver'), [`--port=${port}`]],
    capabilities: () => ({}),
  },
} satisfies Record<string, Engine>;

/** In a process group of its own, which ends with the test, so that a browser that hangs is not left behind. */
function startProgram(program: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(program, args, { ...options, detached: true });
  onTestFinished(async () => {
    if (!child.pid || child.exitCode !== null || child.signalCode !== null) return;
    process.kill(-child.pid, 'SIGTERM');
    await once(child, 'exit');
  });
  return child;
}

/** WebKitGTK has no headless mode. Each browser has a screen to itself, so none takes another's focus. */
async function startDisplay(): Promise<string> {
  const args = ['-displayfd', '1', '-screen', '0', '1400x1100x24', '-nolisten', 'tcp'];
  const xvfb = startProgram(findProgram('XVFB', 'Xvfb'), args, { stdio: ['ignore', 'pipe', 'ignore'] });
  let number = '';
  xvfb.stdout?.on('data', (text) => {
    number += text;
  });
  await vi.waitUntil(() => number.endsWith('\n'), patience);
  return `:${number.trim()}`;
}

/** A browser with an empty profile, until the test ends. */
export async function launch(engine: Engine): Promise<WebDriver> {
  const home = mkdtempSync(join(tmpdir(), 'finlit-browser-'));
  onTestFinished(() => rmSync(home, { recursive: true, force: true, maxRetries: 10 }));
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    DISPLAY: await startDisplay(),
    TZ: zone,
    LANG: 'C.UTF-8',
  };
  const port = await freePort();
  startProgram(...engine.server(port, home), { env, stdio: 'ignore' });
  const address = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${address}/status`), patience);

  // Not Selenium's Builder, which would download a browser that it could not find.
  const browser = await WebDriver.createSession(new Executor(new HttpClient(address)), engine.capabilities());
  onTestFinished(() => browser.quit());
  return browser;
}
