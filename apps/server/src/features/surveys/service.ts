import type { Survey } from '@finlit/shared/surveys/contract';
import type { SurveyInput } from '@finlit/shared/surveys/inputs';
import { nextStage, openRound, type Stage } from '@finlit/shared/surveys/names';
import { findTerm, isSameTerm, lockTerms } from '../../belonging/terms';
import { searchColumn } from '../../db/search';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { toBit } from '../../db/values';
import { badFields, conflict, Problem } from '../../http/problem';
import { updateVersioned } from '../../http/versions';
import { enqueue } from '../../jobs/job';
import { stateClosing, stateEndOfBeforeRound } from './closing';
import { inviteToSurvey } from './invite';
import { readSurvey } from './store';
import { lockSurveysOf } from './terms';
import { sealTotals } from './totals';

async function lockSurvey(work: Work, id: string, version?: number): Promise<Survey> {
  await updateVersioned(work, 'surveys', { id, version, thing: 'survey' }, {});
  return readSurvey(work.tx, id);
}

/** Gives the term's stored spelling. */
async function requireFreeTerm(work: Work, typed: string): Promise<string> {
  const term = await findTerm(work.tx, typed);
  if (term === undefined) throw badFields({ term: 'No program is in that term.' });
  if ((await lockSurveysOf(work, term)).length > 0)
    throw badFields({ term: 'That term already has a survey.' });
  return term;
}

async function termAfterEdit(work: Work, survey: Survey, typed?: string): Promise<string | undefined> {
  if (typed === undefined) return undefined;
  if (survey.term !== null && isSameTerm(survey.term, typed)) return survey.term;
  if (survey.stage === 'draft') return requireFreeTerm(work, typed);
  const term = 'Its term cannot change once it has opened. To fix a spelling, rename the term in Programs.';
  throw new Problem(409, term, { code: 'opened', fields: { term } });
}

function toColumns({ title, audience, term, questions = [], asksRace = false }: SurveyInput) {
  return {
    title,
    audience,
    term: term ?? null,
    questions: JSON.stringify(questions.map(({ prompt, choices, answer }) => ({ prompt, choices, answer }))),
    asksRace: toBit(asksRace),
    searchText: searchColumn(title, term),
  };
}

export async function createSurvey(work: Work, input: SurveyInput): Promise<Survey> {
  await lockTerms(work);
  const term = input.term && (await requireFreeTerm(work, input.term));
  const id = newId();
  await work.tx
    .insertInto('surveys')
    .values({ ...toColumns({ ...input, term }), id, stage: 'draft', createdAt: work.now })
    .execute();
  return readSurvey(work.tx, id);
}

export async function editSurvey(work: Work, id: string, input: SurveyInput): Promise<Survey> {
  await lockTerms(work);
  const survey = await lockSurvey(work, id, input.version);
  const columns = toColumns({ ...input, term: await termAfterEdit(work, survey, input.term) });
  const isAskingTheSame =
    columns.audience === survey.audience &&
    columns.questions === JSON.stringify(survey.questions) &&
    columns.asksRace === toBit(survey.asksRace);
  if (survey.stage !== 'draft' && !isAskingTheSame)
    throw conflict('Its questions cannot change once it has opened, as both rounds must ask the same.');
  await work.tx.updateTable('surveys').set(columns).where('id', '=', id).execute();
  return readSurvey(work.tx, id);
}

export async function advanceSurvey(work: Work, id: string, stage: Stage): Promise<Survey> {
  const survey = await lockSurvey(work, id);
  if (survey.stage === stage) return survey;
  if (nextStage(survey) !== stage) throw conflict('A survey moves one step at a time, and never goes back.');
  const closedAt = stage === 'closed' ? work.now : null;
  await work.tx.updateTable('surveys').set({ stage, closedAt }).where('id', '=', id).execute();

  const round = openRound(stage);
  if (round) await enqueue(work, inviteToSurvey, { surveyId: id, round, afterId: '' });
  if (stage === 'between') stateEndOfBeforeRound(work, survey);
  if (stage === 'closed') stateClosing(work, survey, await sealTotals(work, id));
  return { ...survey, stage };
}

export async function deleteSurvey(work: Work, id: string): Promise<void> {
  const { beforeCount, afterCount } = await lockSurvey(work, id);
  if (beforeCount + afterCount > 0) throw conflict('People have answered it, so it is kept for the report.');
  await work.tx.deleteFrom('surveys').where('id', '=', id).execute();
}
