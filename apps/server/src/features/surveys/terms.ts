import type { Survey } from '@finlit/shared/surveys/contract';
import { openRound } from '@finlit/shared/surveys/names';
import { forUpdate } from '../../db/dialect';
import { searchColumn } from '../../db/search';
import type { Work } from '../../db/transact';
import { updateMany } from '../../db/update-many';
import { enqueue } from '../../jobs/job';
import { inviteToSurvey } from './invite';
import { toSurvey } from './store';

/** One at most, unless terms that each had one were joined. */
export async function lockSurveysOf({ tx }: Work, term: string): Promise<Survey[]> {
  const surveys = tx.selectFrom('surveys').selectAll().where('term', '=', term).orderBy('id');
  return (await forUpdate(tx, surveys).execute()).map(toSurvey);
}

export function moveSurveysToTerm(
  { tx, effects }: Work,
  surveys: readonly Survey[],
  term: string,
): Promise<void> {
  effects.touch(surveys.map(({ id }) => id));
  return updateMany(
    tx,
    'surveys',
    surveys.map(({ id, title, version }) => ({
      id,
      term,
      searchText: searchColumn(title, term),
      version: version + 1,
    })),
  );
}

/** For when programs have come into a term. Nobody is invited to one round twice. */
export async function inviteNewcomers(work: Work, surveys: readonly Survey[]): Promise<void> {
  for (const { id, stage } of surveys) {
    const round = openRound(stage);
    if (round) await enqueue(work, inviteToSurvey, { surveyId: id, round, afterId: '' });
  }
}
