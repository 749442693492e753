import { upsert } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import type { Member } from '../../http/access';
import type { Context } from '../../ports/context';

const mostDevices = 20;

/** A token has one owner, so registering it takes it from whoever had the phone before. */
export async function registerDevice(work: Work, { viewer, caller }: Member, token: string): Promise<void> {
  const { tx, now } = work;
  const owner = { userId: viewer.id, signInHash: caller.signInHash, registeredAt: now };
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
    .where(({ exists, not, selectFrom }) =>
      config.clerk
        ? not(
            exists(
              selectFrom('retiredClerkIds').select('idHash').whereRef('idHash', '=', 'devices.signInHash'),
            ),
          )
        : exists(
            selectFrom('signIns')
              .select('tokenHash')
              .whereRef('tokenHash', '=', 'devices.signInHash')
              .where('signIns.expiresAt', '>', clock.now()),
          ),
    );
}
