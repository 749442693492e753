// Deleting an account ends its sign-in, so a lost reply cannot be asked for again. A receipt can be, by anyone who holds it.

import type { ResponseOf } from '@finlit/shared/api/types';
import { send } from '#/api/transport';
import { deviceStore } from '#/platform/storage';

const name = 'deletion-receipt';

export async function newDeletionReceipt(): Promise<string> {
  const receipt = (await deviceStore.get<string>(name)) ?? `${Date.now()}-${Math.random()}`;
  await deviceStore.set(name, receipt);
  return receipt;
}

export function dropDeletionReceipt(): Promise<void> {
  return deviceStore.remove(name);
}

/** Whether a deletion that this device asked for has happened. Throws if the server cannot be asked. */
export async function wasAccountDeleted(): Promise<boolean> {
  const receipt = await deviceStore.get<string>(name);
  if (receipt === null) return false;
  // Not `request`, which wants a sign-in that may be gone, and drops its answer if the sign-in ends meanwhile.
  const reply = await send('GET /account-deletions/:receipt', { params: { receipt } });
  return ((await reply.json()) as ResponseOf<'GET /account-deletions/:receipt'>).deleted;
}
