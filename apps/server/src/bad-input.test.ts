import { contract } from '@finlit/shared/api/contract';
import { toHttpRequest } from '@finlit/shared/api/request';
import { limits } from '@finlit/shared/limits';
import { minute } from '@finlit/shared/time/units';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startHarness } from './testing/harness';
import { loadProbeFiles } from './testing/probe';
import { awkwardText, spoil, unknownId } from './testing/spoil';
import { watchTables } from './testing/table-state';
import { createWorld } from './testing/world';

const probes = Object.assign({}, ...(await loadProbeFiles()).map((file) => file.probes));

async function setUp(options) {
  const world = await createWorld(await startHarness(options));
  const tables = await watchTables(world.server.context.db);
  return { world, tables, untouched: await tables.read() };
}

/** A wrong sign-in code has to be counted. */
const withoutCounts = ({ signInCodes: _, ...tables }) => tables;
const describeValue = (value) => JSON.stringify(value).slice(0, 60);

const brokenBodies = [
  ['{"title": ', 400],
  ['["a list"]', 400],
  [JSON.stringify({ ids: Array.from({ length: 10_000 }, (_, id) => ({ id })) }), 400],
  ['{"__proto__": {"role": "staff"}}', 400],
  [JSON.stringify({ title: 'x'.repeat(limits.jsonBytes) }), 413],
];

describe('every route', () => {
  let shared = null;
  afterAll(() => shared?.world.server.stop());

  test.each(Object.keys(contract))(
    '%s takes bad input without a 500, and a refusal writes nothing',
    async (key) => {
      const probe = probes[key];
      const endpoint = contract[key];
      shared ??= await setUp();
      const { world, tables, untouched } = probe.server ? await setUp(probe.server) : shared;
      onTestFinished(() => (probe.server ? world.server.stop() : tables.restore(untouched)));
      // Each route gets a fresh allowance of writes.
      world.server.clock.advance(minute);

      const persona = probe.allowed.includes('staff') ? 'staff' : (probe.allowed[0] ?? 'signedOut');
      const caller = world[persona];
      const sound = (await probe.call?.(world, persona)) ?? {};
      const before = await tables.read();
      const expectNothingWritten = async (what) =>
        expect.soft(withoutCounts(await tables.read()), what).toEqual(withoutCounts(before));

      const spoiled = ['query', 'body'].flatMap((part) =>
        (endpoint[part] ? spoil(part, endpoint[part], sound[part]) : []).map((one) => ({
          ...one,
          what: `${one.field} = ${describeValue(one.value)}`,
          call: { ...sound, [part]: one.input },
        })),
      );

      for (const { field, what, call } of spoiled.filter(({ mustBeRefused }) => mustBeRefused)) {
        const { status, body } = await caller.send(key, call);
        expect.soft(status, what).toBe(400);
        expect.soft(`${Object.keys(body?.fields ?? {})}`, what).toContain(field);
      }
      for (const [body, status] of endpoint.body ? brokenBodies : []) {
        const { method, path } = toHttpRequest(key, sound);
        const headers = { authorization: `Bearer ${caller.token}`, 'content-type': 'application/json' };
        const reply = await fetch(world.server.url + path, { method, headers, body });
        expect.soft((await reply.json()).status, body.slice(0, 30)).toBe(status);
      }
      await expectNothingWritten('after the refusals');

      const oddParams = Object.keys(sound.params ?? {}).flatMap((name) =>
        [unknownId, awkwardText, 'a\0b', 'x'.repeat(100), 'x'.repeat(3000), '__proto__'].map((value) => ({
          what: `:${name} = ${describeValue(value)}`,
          call: { ...sound, params: { ...sound.params, [name]: value } },
        })),
      );
      const oddFiles = (endpoint.upload ? ['', 'PK\x03\x04 cut short'] : []).map((text) => ({
        what: `file = ${describeValue(text)}`,
        call: { ...sound, file: Buffer.from(text, 'latin1') },
      }));

      for (const { what, call } of [
        ...oddParams,
        ...oddFiles,
        ...spoiled.filter((one) => !one.mustBeRefused),
      ]) {
        const { status, headers } = await caller.send(key, call);
        expect.soft(status, what).toBeLessThan(500);
        if (status >= 400)
          expect.soft(headers.get('content-type'), what).toContain('application/problem+json');
        if (key.startsWith('GET')) continue;
        await (status >= 400 ? expectNothingWritten(what) : tables.restore(before));
      }
    },
  );
});
