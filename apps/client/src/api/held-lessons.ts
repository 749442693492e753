// Clerk ends a sign-in after a week, however often she comes. Her lessons and PDFs then stay on the device, out of
// everyone's sight, until it is known who signs in next. Whatever names other people is wiped as at any sign-out.
import type { ReadKey, ResponseOf } from '@finlit/shared/api/types';
import { tidySavedFiles, wipeSavedFiles } from '#/platform/saved-files';
import { accountStore } from '#/platform/storage';
import { clerkHeaders } from './clerk-link';
import { isAnswerOf } from './saved-queries';
import { send } from './transport';

const ownerKey = 'lessons-held-for';
const lessonKeys: ReadKey[] = ['GET /curriculum', 'GET /lessons/:id'];

const isHeld = (name: string): boolean =>
  name === ownerKey || lessonKeys.some((key) => isAnswerOf(key, name));

/** With nobody, the next wipe takes everything. */
export function holdLessonsFor(userId: string | undefined): Promise<void> {
  return userId ? accountStore.set(ownerKey, userId) : accountStore.remove(ownerKey);
}

/** Wipes what was saved for a sign-in, except lessons that are being held. */
export async function wipeAccount(): Promise<void> {
  const isHolding = (await accountStore.get(ownerKey)) !== null;
  await Promise.all([
    accountStore.clear(isHolding ? isHeld : undefined),
    isHolding ? tidySavedFiles() : wipeSavedFiles(),
  ]);
}

async function readUserId(): Promise<string> {
  const reply = await send('GET /me', {}, await clerkHeaders({ fresh: false }));
  return ((await reply.json()) as ResponseOf<'GET /me'>).id;
}

/** For a new sign-in. Held lessons go, unless the server says that it is their owner's. */
export async function dropOthersLessons(): Promise<void> {
  const ownerId = await accountStore.get<string>(ownerKey);
  if (ownerId === null || ownerId === (await readUserId().catch(() => null))) return;
  await holdLessonsFor(undefined);
  await wipeAccount();
}
