import { generateVAPIDKeys } from 'web-push';
import type { Upgrade } from '../../db/upgrade';
import type { Context } from '../../ports/context';

/** An upgrade runs once however many servers start, so they all sign with the same pair. */
export const makeWebPushKeys: Upgrade = {
  id: 'web-push-keys',
  async step({ tx }) {
    await tx
      .insertInto('webPushKeys')
      .values({ id: 'vapid', ...generateVAPIDKeys() })
      .execute();
    return null;
  },
};

/** Null where Web Push is off. */
export async function readWebPushKey({ db, push }: Context): Promise<string | null> {
  if (!push.browsers) return null;
  return (await db.selectFrom('webPushKeys').select('publicKey').executeTakeFirstOrThrow()).publicKey;
}
