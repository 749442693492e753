import type { Program } from '@finlit/shared/programs/contract';
import type { ProgramChanges } from '@finlit/shared/programs/inputs';
import { formatDay } from '@finlit/shared/time/format';
import { lockTerms } from '../belonging/terms';
import type { Consequence } from '../db/effects';
import type { Work } from '../db/transact';
import { readSeatRecords, reportCertificateChanges } from '../features/certificates/public';
import { findSeatHolders, offerSeats, withdrawIneligible } from '../features/enrollment/public';
import { editProgram, lockPrograms, readLiveProgram, stateNamesakes } from '../features/programs/public';
import { withDateWarnings } from '../features/schedule/public';
import { prepareTermChange } from './terms';

const endsNow: Consequence = {
  code: 'program-ends',
  isWarning: true,
  say: () => 'The program ends as you save. Nobody can register, and nobody moves up from the waitlist.',
};
const runsAgain: Consequence = {
  code: 'program-resumes',
  say: () => 'The program had ended, and now runs again. Certificates are earned afresh at its new end.',
};

function certificateIsOnHold({ title, endDate }: Program) {
  return {
    title: 'Your certificate is on hold',
    body: `${title} now runs until ${formatDay(endDate, 'long')}. Certificates are given once it ends.`,
  };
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
  const seats = { programIds: changes.endDate === undefined ? [] : [id] };
  const records = await readSeatRecords(work, seats);
  const redated = (changes.startDate ?? changes.endDate) ? before.cohorts : [];
  await withDateWarnings(work, redated, () => editProgram(work, before, changes));
  let after = await readLiveProgram(tx, id, now);

  if (term !== undefined && term !== before.term) {
    await editProgram(work, after, { term: await prepareTermChange(work, after, term) });
    after = await readLiveProgram(tx, id, now);
  }
  if (after.term !== before.term || after.title !== before.title)
    await stateNamesakes(work, { term: after.term, schoolId: after.schoolId }, [id]);

  if (after.ended && !before.ended) effects.state(endsNow);
  await reportCertificateChanges(work, records, await readSeatRecords(work, seats), () =>
    certificateIsOnHold(after),
  );
  if (before.ended && !after.ended) {
    effects.state(runsAgain);
    // Those who have since graduated or moved away give up their seats.
    await withdrawIneligible(work, await findSeatHolders(tx, id));
  }
  // Seats that freed after the end were offered to nobody, so a later end date offers them now.
  await offerSeats(
    work,
    id,
    (before.ended ? before.seatsLeft : 0) + Math.max(0, after.capacity - before.capacity),
  );
  return readLiveProgram(tx, id, now);
}
