import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { copyLibraryFiles } from './library-files';

const output = 'dist/web';
const listFiles = (pattern: RegExp): string[] =>
  readdirSync(output, { recursive: true, encoding: 'utf8' })
    .map((name) => name.replaceAll('\\', '/'))
    .filter((name) => pattern.test(name))
    .sort();

const toPath = (name: string): string => `/${name}`;

function exportApp(): void {
  execSync('npx expo export --platform web --output-dir dist', {
    cwd: 'apps/client',
    // Expo's advice to upgrade Node is noise here. If the export fails, its output is in the error.
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
  rmSync(output, { recursive: true, force: true });
  cpSync('apps/client/dist', output, { recursive: true });
}

async function addServiceWorker(): Promise<void> {
  const hash = createHash('sha256');
  for (const name of listFiles(/\.\w+$/)) hash.update(readFileSync(join(output, name)));
  const release = hash.digest('hex').slice(0, 16);
  const page = join(output, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</head>', `<meta name="release" content="${release}" /></head>`),
  );

  // Clerk and the PDF reader are large and not everyone needs them, so they are saved when first used.
  const files = listFiles(/^_expo\/.*\.(js|css)$|latin-wght.*\.woff2$/).filter(
    (name) => !/clerk/i.test(name),
  );
  await build({
    entryPoints: ['apps/client/service-worker/main.ts'],
    outfile: join(output, 'service-worker.js'),
    bundle: true,
    format: 'iife',
    minify: true,
    define: {
      build: JSON.stringify({
        release,
        files: files.map(toPath),
        pdfReader: listFiles(/^pdfjs\/.*\.\w+$/).map(toPath),
      }),
    },
  });
}

async function compress(name: string): Promise<void> {
  const path = join(output, name);
  const bytes = readFileSync(path);
  // The best quality is slow, and pays only for what everyone loads.
  const params = { [constants.BROTLI_PARAM_QUALITY]: name.startsWith('pdfjs/') ? 7 : 11 };
  writeFileSync(`${path}.gz`, gzipSync(bytes));
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
}

exportApp();
copyLibraryFiles(output);
await addServiceWorker();
await Promise.all(listFiles(/\.(m?js|css|html|svg|webmanifest)$/).map(compress));
