// Attendance marks that the server has yet to confirm. They are the one thing that is kept when a sign-in
// expires, so they hold ids and no names, and only the account that made them can see, send or erase them.
import type { ResponseOf } from '@finlit/shared/api/types';
import type { ClassSession, RosterEntry } from '@finlit/shared/attendance/contract';
import type { MarkInput } from '@finlit/shared/attendance/inputs';
import { limits } from '@finlit/shared/limits';
import { atom, getDefaultStore } from 'jotai';
import { deviceStore } from '#/platform/storage';
import { request } from './client';
import { describeFailure, hasCode } from './failure';
import { isCurrent, sessionAtom } from './session';

interface UnsentMark {
  ownerId: string;
  sessionId: string;
  mark: MarkInput & { id: string; markedAt: string };
}

export interface Roster {
  session: ClassSession;
  /** Those who joined later are among them. */
  students: RosterEntry[];
}

export const rosterKey = (sessionId: string): string[] => ['roster', sessionId];

/** The signed-in person's, oldest first. */
export const unsentMarksAtom = atom<UnsentMark[]>([]);
/** Why marks were turned down for good, until she has been told. */
export const refusalAtom = atom<string | null>(null);

const store = getDefaultStore();
// A key for each mark, so that two tabs cannot overwrite each other's.
const prefix = 'outbox:';
const finalRefusals = ['forbidden', 'bad-input', 'no-class', 'too-early'];

export async function readSavedMarks(ownerId: string): Promise<UnsentMark[]> {
  return (await deviceStore.all<UnsentMark>(prefix)).filter((unsent) => unsent.ownerId === ownerId);
}

/** Tapping twice on one student is one mark to her. */
export function countMarks(marks: UnsentMark[]): number {
  return new Set(marks.map(({ sessionId, mark }) => sessionId + mark.userId)).size;
}

async function forget(marks: UnsentMark[]): Promise<void> {
  const ids = marks.map(({ mark }) => mark.id);
  store.set(unsentMarksAtom, (unsent) => unsent.filter(({ mark }) => !ids.includes(mark.id)));
  await Promise.all(ids.map((id) => deviceStore.remove(prefix + id)));
}

/** Takes up her saved marks, those from her other tabs included. Anyone else's wait for their owner. */
export async function openOutbox(ownerId: string): Promise<void> {
  const session = store.get(sessionAtom);
  const saved = await readSavedMarks(ownerId);
  if (!isCurrent(session)) return;
  store.set(unsentMarksAtom, (held) =>
    [...new Map([...saved, ...held].map((unsent) => [unsent.mark.id, unsent])).values()].sort((a, b) =>
      a.mark.id < b.mark.id ? -1 : 1,
    ),
  );
}

export async function eraseMarksOf(ownerId: string): Promise<void> {
  await forget(await readSavedMarks(ownerId));
}

export async function queueMark(
  ownerId: string,
  sessionId: string,
  values: Omit<MarkInput, 'id' | 'markedAt'>,
): Promise<void> {
  const id = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  const unsent = { ownerId, sessionId, mark: { ...values, id, markedAt: new Date().toISOString() } };
  store.set(unsentMarksAtom, (others) => [...others, unsent]);
  await deviceStore.set(prefix + id, unsent);
}

async function showOnRoster(
  sessionId: string,
  markedIds: string[],
  { entries }: ResponseOf<'POST /sessions/:id/attendance'>,
): Promise<void> {
  const queryClient = store.get(sessionAtom)?.queryClient;
  const queryKey = rosterKey(sessionId);
  // A refresh that began before the marks arrived would put the old ones back.
  if (queryClient?.getQueryData(queryKey)) await queryClient.cancelQueries({ queryKey });
  queryClient?.setQueryData<Roster>(
    queryKey,
    (roster) =>
      roster && {
        ...roster,
        // Someone who was there only for her mark leaves the roster when it is cleared.
        students: roster.students.flatMap((old) =>
          markedIds.includes(old.id) ? entries.filter(({ id }) => id === old.id) : old,
        ),
      },
  );
}

/** False if the marks should be tried again later. */
async function sendBatch({ ownerId, sessionId }: UnsentMark): Promise<boolean> {
  const batch = store
    .get(unsentMarksAtom)
    .filter((unsent) => unsent.sessionId === sessionId && unsent.ownerId === ownerId)
    .slice(0, limits.bulkItems);
  try {
    const answer = await request('POST /sessions/:id/attendance', {
      params: { id: sessionId },
      body: { marks: batch.map(({ mark }) => mark), sentAt: new Date().toISOString(), markedById: ownerId },
    });
    await showOnRoster(
      sessionId,
      batch.map(({ mark }) => mark.userId),
      answer,
    );
    if (answer.tooEarly.length > 0)
      store.set(refusalAtom, 'Some marks were made before the day of the session. The others were saved.');
    if (answer.notOnRoster.length > 0)
      store.set(
        refusalAtom,
        'You marked someone who is no longer on the roster. The other marks were saved.',
      );
  } catch (error) {
    if (!finalRefusals.some((code) => hasCode(error, code))) return false;
    store.set(refusalAtom, describeFailure(error));
  }
  await forget(batch);
  return true;
}

let sending: Promise<void> | null = null;

/** Sends until none are left or the server cannot be reached. The server ignores a mark that it already has. */
export function sendUnsentMarks(): Promise<void> {
  sending ??= (async () => {
    for (;;) {
      const [oldest] = store.get(unsentMarksAtom);
      if (!oldest || !store.get(sessionAtom)?.signedIn || !(await sendBatch(oldest))) return;
    }
  })().finally(() => {
    sending = null;
  });
  return sending;
}
