// Applies the config plugins to Expo's own template. Nothing is compiled, so no platform SDK is needed.
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const checkout = join(import.meta.dirname, '../..');
const scratch = mkdtempSync(join(tmpdir(), 'finlit-prebuild-'));
const project = join(scratch, 'apps/client');

async function expo(...args: string[]): Promise<string> {
  const env = {
    PATH: process.env.PATH,
    HOME: scratch,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_ID: 'org.example.money',
    EXPO_PUBLIC_API_URL: 'https://app.example.org',
  };
  const command = join(checkout, 'node_modules/.bin/expo');
  return (await promisify(execFile)(command, args, { cwd: project, env })).stdout;
}

const read = (path: string): string => readFileSync(join(project, path), 'utf8');
const manifest = (): string => read('android/app/src/main/AndroidManifest.xml');
const iosFile = (name: string): string => read(`ios/FinancialLiteracyProgram/${name}`);
const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, found = '']) => found).sort();

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'src/app'])
    cpSync(join(checkout, 'apps/client', name), join(project, name), { recursive: true });
  for (const name of ['node_modules', 'apps/client/node_modules'])
    if (existsSync(join(checkout, name))) symlinkSync(join(checkout, name), join(scratch, name));
  await expo('prebuild', '--no-install', '--template', join(checkout, 'node_modules/expo/template.tgz'));
});
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

/** Gradle merges these into the app's manifest when it builds. */
function libraryManifests(): string[] {
  const modules = join(checkout, 'node_modules');
  return readdirSync(modules)
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(join(modules, name)).map((inner) => join(name, inner)) : name,
    )
    .map((name) => join(modules, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

test('Android asks only for the network and for notifications', () => {
  const permission = /<uses-permission\s[^>]*android:name="([^"]+)"/g;
  const blocked = captures(
    manifest(),
    /<uses-permission\s[^>]*android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  const asked = new Set([manifest(), ...libraryManifests()].flatMap((text) => captures(text, permission)));
  expect([...asked].filter((name) => !blocked.includes(name)).sort()).toEqual(
    ['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE', 'WAKE_LOCK'].map(
      (name) => `android.permission.${name}`,
    ),
  );
  expect(manifest()).toContain('android:allowBackup="false"');
});

test('iOS gives a reason for the calendar and for what its libraries link, and has no Sign in with Apple', () => {
  expect(captures(iosFile('Info.plist'), /<key>NS(\w+)UsageDescription<\/key>\s*<string>\w/g)).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'LocalNetwork',
    'PhotoLibrary',
    'Reminders',
    'RemindersFullAccess',
  ]);
  // The development client adds the local network, with a build step that takes it out of a release.
  expect(read('ios/FinancialLiteracyProgram.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys',
  );
  expect(captures(iosFile('FinancialLiteracyProgram.entitlements'), /<key>([^<]+)</g)).toEqual([
    'aps-environment',
    'com.apple.developer.associated-domains',
  ]);
});

test("the server's screens open in the app, and its API does not", () => {
  expect(iosFile('FinancialLiteracyProgram.entitlements')).toContain('applinks:app.example.org');
  expect(iosFile('Info.plist')).toContain('<string>finlit</string>');
  expect(manifest()).toContain('android:scheme="finlit"');
  expect(manifest()).toContain('android:autoVerify="true"');
  const prefixes = captures(manifest(), /android:host="app\.example\.org" android:pathPrefix="([^"]+)"/g);
  expect(prefixes).toEqual(expect.arrayContaining(['/console', '/sign-in']));
  expect(prefixes.filter((prefix) => '/api/v1/'.startsWith(prefix))).toEqual([]);
});

test('the plugins add the id, icons, splash screen, fonts and PDF support', () => {
  expect(read('android/app/build.gradle')).toContain("applicationId 'org.example.money'");
  expect(read('ios/FinancialLiteracyProgram.xcodeproj/project.pbxproj')).toContain('org.example.money');
  expect(manifest()).toContain('org.example.money.hosted-callback');
  expect(manifest()).toContain('BlobProvider');
  expect(read('android/app/build.gradle')).toContain('react-native-pdf');
  expect(iosFile('Info.plist')).toContain('PublicSans_400Regular.ttf');
  const made = readdirSync(project, { recursive: true, encoding: 'utf8' }).join('\n');
  for (const name of ['ic_launcher_foreground', 'notification_icon', 'splashscreen_logo', 'App-Icon-1024'])
    expect(made).toContain(name);
});
