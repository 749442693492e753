import { execSync } from 'node:child_process';
import { copyFileSync, cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';

const output = 'dist/web';

execSync('npx expo export --platform web --output-dir dist', {
  cwd: 'apps/client',
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
});
rmSync(output, { recursive: true, force: true });
cpSync('apps/client/dist', output, { recursive: true });

for (const subset of ['latin', 'latin-ext', 'vietnamese']) {
  const font = `public-sans-${subset}-wght-normal.woff2`;
  copyFileSync(`node_modules/@fontsource-variable/public-sans/files/${font}`, join(output, font));
}

const textFiles = readdirSync(output, { recursive: true, encoding: 'utf8' }).filter((name) =>
  /\.(m?js|css|html|svg|webmanifest)$/.test(name),
);
await Promise.all(
  textFiles.map(async (name) => {
    const path = join(output, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes));
    writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes));
  }),
);
