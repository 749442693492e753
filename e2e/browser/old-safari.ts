import type { BrowserContext } from 'playwright-core';

/** Built-ins that Chromium has and Safari 16.4, the oldest that the app supports, does not. By their owners. */
const missing = {
  globalThis: `requestIdleCallback cancelIdleCallback scheduler Float16Array ImageDecoder Temporal DisposableStack
    AsyncDisposableStack SuppressedError URLPattern cookieStore navigation`,
  AbortSignal: 'any',
  Array: 'fromAsync',
  'ArrayBuffer.prototype': 'detached transfer transferToFixedLength',
  'Blob.prototype': 'bytes',
  'DataView.prototype': 'getFloat16 setFloat16',
  'Document.prototype': 'startViewTransition',
  'Element.prototype': 'checkVisibility',
  Error: 'captureStackTrace isError',
  'HTMLElement.prototype': 'popover showPopover hidePopover togglePopover',
  'Iterator.prototype': 'drop every filter find flatMap forEach map reduce some take toArray',
  JSON: 'isRawJSON rawJSON',
  Map: 'groupBy',
  'Map.prototype': 'getOrInsert getOrInsertComputed',
  Math: 'f16round sumPrecise',
  Object: 'groupBy',
  Promise: 'try withResolvers',
  ReadableStream: 'from',
  'ReadableStream.prototype': 'values',
  RegExp: 'escape',
  Response: 'json',
  'Response.prototype': 'bytes',
  'Set.prototype': 'difference intersection isDisjointFrom isSubsetOf isSupersetOf symmetricDifference union',
  Uint8Array: 'fromBase64 fromHex',
  'Uint8Array.prototype': 'setFromBase64 setFromHex toBase64 toHex',
  URL: 'canParse parse',
  'URLSearchParams.prototype': 'size',
  'WeakMap.prototype': 'getOrInsert getOrInsertComputed',
};

const removal = `
  for (const [path, names] of ${JSON.stringify(Object.entries(missing))}) {
    const owner = path.split('.').reduce((parent, name) => parent?.[name], globalThis);
    for (const name of names.split(/\\s+/)) delete owner?.[name];
  }
  delete globalThis.Iterator;
  delete ReadableStream.prototype[Symbol.asyncIterator];
`;

/** Takes them from every page, and from pdf.js's worker, which an init script does not reach. */
export async function imitateOldSafari(context: BrowserContext): Promise<void> {
  await context.addInitScript(removal);
  await context.route('**/pdf.worker.min.mjs', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: removal + script });
  });
}
