// Draws the app's icons from the logo's own paths, with ImageMagick: npx tsx scripts/draw-icons.ts
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const theme = readFileSync('apps/client/src/ui/theme.ts', 'utf8');
const colorOf = (token: string): string => new RegExp(`\\b${token}: '(#\\w+)'`).exec(theme)?.[1] ?? '';
const logo = readFileSync('apps/client/src/ui/logo.tsx', 'utf8');
const paths = [...logo.matchAll(/d="([^"]+)" fill=\{colors\.(\w+)\}/g)];

interface Icon {
  file: string;
  size: number;
  /** How much of the width the logo takes. Launchers crop adaptive and maskable icons to a circle. */
  share: number;
  transparent?: true;
  white?: true;
}

const icons: Icon[] = [
  { file: 'assets/icon.png', size: 1024, share: 0.625 },
  { file: 'assets/adaptive-icon.png', size: 1024, share: 0.4375, transparent: true },
  { file: 'assets/splash-icon.png', size: 1024, share: 0.6875, transparent: true },
  { file: 'assets/notification-icon.png', size: 96, share: 0.9, transparent: true, white: true },
  { file: 'public/notification-badge.png', size: 96, share: 0.9, transparent: true, white: true },
  { file: 'public/icon-192.png', size: 192, share: 2 / 3 },
  { file: 'public/icon-512.png', size: 512, share: 0.625 },
  { file: 'public/icon-maskable.png', size: 512, share: 0.5625 },
  { file: 'public/apple-touch-icon.png', size: 180, share: 128 / 180 },
  { file: 'public/favicon.ico', size: 48, share: 0.8 },
];

const canvas = 3072;

for (const { file, size, share, transparent, white } of icons) {
  const margin = (canvas * (1 - share)) / 2;
  const scale = (canvas * share) / 32;
  const drawing = paths.flatMap(([, path, token = '']) => [
    ...['-fill', white ? 'white' : colorOf(token)],
    ...['-draw', `translate ${margin},${margin} scale ${scale},${scale} path '${path}'`],
  ]);
  execFileSync('convert', [
    ...['-size', `${canvas}x${canvas}`, `xc:${transparent ? 'none' : colorOf('brand')}`, '+antialias'],
    ...drawing,
    // The App Store refuses an icon that has an alpha channel.
    ...(transparent ? [] : ['-alpha', 'off']),
    ...['-scale', `${size}x${size}`, '-depth', '8', '-strip', `apps/client/${file}`],
  ]);
}
