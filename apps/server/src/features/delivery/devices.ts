import { type DeviceInput, isEndpoint } from '@finlit/shared/delivery/inputs';
import { day } from '@finlit/shared/time/units';
import { sql } from 'kysely';
import { upsert } from '../../db/dialect';
import { selectLiveSignIns } from '../../db/live-sign-ins';
import type { Database } from '../../db/tables';
import { hashToken } from '../../db/tokens';
import type { Work } from '../../db/transact';
import type { Member } from '../../http/access';
import { badFields } from '../../http/problem';
import type { Context } from '../../ports/context';
import { type Carrier, carrierOfEndpoint } from '../../ports/push-carriers';

const mostDevices = 20;
/**
 * Clerk does not say when a session runs out, so a device that has not been opened for this long counts as signed out.
 * A browser may be shared, and gets a session's usual length. A phone gets as long as an ended sign-in is remembered.
 */
const idleLimitWithClerk = { browser: 7 * day, phone: 90 * day };

/** What the `devices` table knows a phone's token or a browser's endpoint by. */
export function keyOfDevice(token: string): string {
  return isEndpoint(token) ? hashToken(token) : token;
}

/** A device has one owner, so registering it takes it from whoever had it before. */
export async function registerDevice(
  work: Work,
  { viewer, caller }: Member,
  device: DeviceInput,
): Promise<void> {
  const { tx, now } = work;
  const subscription = device.keys && { endpoint: device.token, ...device.keys };
  if (subscription && !carrierOfEndpoint(subscription.endpoint))
    throw badFields({
      token: "We can't send notifications to this browser. Try Chrome, Safari, Firefox or Edge.",
    });
  const token = keyOfDevice(device.token);
  const owner = { userId: viewer.id, signInHash: caller.signInHash, registeredAt: now, ...subscription };
  await upsert(tx, tx.insertInto('devices').values({ token, ...owner }), owner);
  const others = await tx
    .selectFrom('devices')
    .select('token')
    .where('userId', '=', viewer.id)
    .where('token', '!=', token)
    .orderBy('registeredAt', 'desc')
    .execute();
  for (const oldest of others.slice(mostDevices - 1)) await releaseDevice(work, oldest.token);
}

/** With `unlessSince`, a registration newer than that moment stands: the app has been installed again. */
export async function releaseDevice(
  { tx }: Work,
  token: string,
  unlessSince = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  await tx
    .deleteFrom('devices')
    .where('token', '=', token)
    .where('registeredAt', '<=', unlessSince)
    .execute();
}

/** Devices whose sign-in still stands. Asking at each send means that no way of ending one can be missed. */
export function selectLiveDevices(db: Database, { config, clock }: Pick<Context, 'config' | 'clock'>) {
  return db
    .selectFrom('devices')
    .where(({ and, eb, exists, not, selectFrom }) =>
      config.clerk
        ? and([
            not(
              exists(
                selectFrom('retiredClerkIds').select('idHash').whereRef('idHash', '=', 'devices.signInHash'),
              ),
            ),
            eb('registeredAt', '>', clock.now() - idleLimitWithClerk.phone),
            eb('endpoint', 'is', null).or('registeredAt', '>', clock.now() - idleLimitWithClerk.browser),
          ])
        : exists(
            selectLiveSignIns(db, clock.now())
              .select('tokenHash')
              .where('tokenHash', '=', sql.ref<string>('devices.signInHash')),
          ),
    );
}

/** These people's devices, less those whose kind of push is switched off. */
export async function findReachableDevices(
  db: Database,
  context: Context,
  userIds: string[],
): Promise<{ userId: string; token: string; carrier: Carrier }[]> {
  const { phones, browsers } = context.push;
  const devices = await selectLiveDevices(db, context)
    .select(['userId', 'token', 'endpoint'])
    .where('userId', 'in', userIds)
    .execute();
  return devices.flatMap(({ endpoint, ...device }) => {
    const carrier: Carrier | null = endpoint ? browsers && carrierOfEndpoint(endpoint) : phones && 'expo';
    return carrier ? [{ ...device, carrier }] : [];
  });
}
