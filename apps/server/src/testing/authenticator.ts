import { createHmac } from 'node:crypto';
import { second } from '@finlit/shared/time/units';
import { Secret } from 'otpauth';
import type { Client } from './client';
import type { Harness } from './harness';

const period = 30 * second;

/** What an authenticator app shows, worked out as RFC 6238 says rather than by the server's library. */
export function appCode(key: string, now: number): string {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(now / period)));
  const digest = createHmac('sha1', Secret.fromBase32(key).bytes).update(counter).digest();
  const number = digest.readUInt32BE(digest.readUInt8(19) & 15) & 0x7fffffff;
  return String(number % 1_000_000).padStart(6, '0');
}

/** Gives her key and her recovery codes. */
export async function setUpApp(
  staff: Client,
  now: number,
): Promise<{ key: string; recoveryCodes: string[] }> {
  const { key } = await staff.call('POST /me/second-step/key');
  return { key, ...(await staff.call('POST /me/second-step/on', { body: { code: appCode(key, now) } })) };
}

/** `nextCode` moves the clock on to a code that has not been used. */
export async function turnOnSecondStep(
  { clock }: Pick<Harness, 'clock'>,
  staff: Client,
): Promise<{ key: string; recoveryCodes: string[]; nextCode(): string }> {
  const { key, recoveryCodes } = await setUpApp(staff, clock.now());
  return {
    key,
    recoveryCodes,
    nextCode() {
      clock.advance(period);
      return appCode(key, clock.now());
    },
  };
}
