import type { Program } from '@finlit/shared/programs/contract';
import type { ProgramChanges } from '@finlit/shared/programs/inputs';
import { countOf } from '@finlit/shared/text/counts';
import { formatDay } from '@finlit/shared/time/format';
import { lockTerms } from '../belonging/terms';
import type { Consequence } from '../db/effects';
import type { Work } from '../db/transact';
import { findSeatHolders, offerSeats, withdrawIneligible } from '../features/enrollment/public';
import { notify } from '../features/notifications/public';
import { editProgram, lockPrograms, readLiveProgram, stateNamesakes } from '../features/programs/public';
import { withDateWarnings } from '../features/schedule/public';
import { findCertifiedOnlyIn, readSeatRecords } from './seat-records';
import { prepareTermChange } from './terms';

const endsNow: Consequence = {
  code: 'program-ends',
  isWarning: true,
  say: () => 'The program ends as you save. Nobody can register, and nobody moves up from the waitlist.',
};
const runsAgain: Consequence = {
  code: 'program-resumes',
  say: () => 'The program had ended, and now runs again.',
};
const getsCertificate: Consequence = {
  code: 'gets-certificate',
  say: (count) => `${countOf(count, 'student gets her certificate', 'students get their certificates')} now.`,
};
const losesCertificate: Consequence = {
  code: 'loses-certificate',
  isWarning: true,
  say: (count) =>
    `${countOf(count, 'certificate is', 'certificates are')} taken back, and shared links stop working. Certificates are earned afresh at the new end.`,
};

const asPeople = (userIds: readonly string[]) => userIds.map((userId) => ({ userId }));

async function resume(work: Work, program: Program, certifiedIds: readonly string[]): Promise<void> {
  work.effects.state(runsAgain);
  work.effects.state(losesCertificate, asPeople(certifiedIds));
  await notify(work, certifiedIds, {
    kind: 'essential',
    title: 'Your certificate is on hold',
    body: `${program.title} now runs until ${formatDay(program.endDate, 'long')}. Certificates are given once it ends.`,
    targetType: 'certificate',
    targetId: program.id,
  });
  // Those who have since graduated or moved away give up their seats.
  await withdrawIneligible(work, await findSeatHolders(work.tx, program.id));
}

/** An edit by staff, with all that follows for the program's seats, certificates and term. */
export async function changeProgram(
  work: Work,
  id: string,
  { term, ...changes }: ProgramChanges,
): Promise<Program> {
  const { tx, now, effects } = work;
  if (term !== undefined) await lockTerms(work);
  await lockPrograms(work, [id]);
  const before = await readLiveProgram(tx, id, now);
  const records = changes.endDate === undefined ? [] : await readSeatRecords(work, [id]);
  const redated = (changes.startDate ?? changes.endDate) ? before.cohorts : [];
  await withDateWarnings(work, redated, () => editProgram(work, before, changes));
  let after = await readLiveProgram(tx, id, now);

  if (term !== undefined && term !== before.term) {
    await editProgram(work, after, { term: await prepareTermChange(work, after, term) });
    after = await readLiveProgram(tx, id, now);
  }
  if (after.term !== before.term || after.title !== before.title)
    await stateNamesakes(work, { term: after.term, schoolId: after.schoolId }, [id]);

  if (after.ended && !before.ended) {
    effects.state(endsNow);
    effects.state(getsCertificate, asPeople(findCertifiedOnlyIn(await readSeatRecords(work, [id]), records)));
  }
  if (before.ended && !after.ended) await resume(work, after, findCertifiedOnlyIn(records, []));

  // Seats that freed after the end were offered to nobody, so a later end date offers them now.
  await offerSeats(
    work,
    id,
    (before.ended ? before.seatsLeft : 0) + Math.max(0, after.capacity - before.capacity),
  );
  return readLiveProgram(tx, id, now);
}
