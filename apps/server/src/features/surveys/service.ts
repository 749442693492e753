import type { Survey } from '@finlit/shared/surveys/contract';
import type { SurveyInput } from '@finlit/shared/surveys/inputs';
import { nextStage, openRound, type Stage } from '@finlit/shared/surveys/names';
import { searchColumn } from '../../db/search';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { toBit } from '../../db/values';
import { badFields, conflict } from '../../http/problem';
import { updateVersioned } from '../../http/versions';
import { enqueue } from '../../jobs/job';
import { inviteToSurvey } from './invite';
import { readSurvey } from './store';
import { sealTotals } from './totals';

async function lockSurvey(work: Work, id: string, version?: number): Promise<Survey> {
  await updateVersioned(work, 'surveys', { id, version, thing: 'survey' }, {});
  return readSurvey(work.tx, id);
}

async function checkTerm({ tx }: Work, { term }: SurveyInput, ownId = ''): Promise<void> {
  if (term === undefined) return;
  if (!(await tx.selectFrom('programs').select('id').where('term', '=', term).limit(1).executeTakeFirst()))
    throw badFields({ term: 'No program is in that term.' });
  const others = tx.selectFrom('surveys').select('id').where('term', '=', term).where('id', '!=', ownId);
  if (await others.executeTakeFirst()) throw badFields({ term: 'That term already has a survey.' });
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
  await checkTerm(work, input);
  const id = newId();
  await work.tx
    .insertInto('surveys')
    .values({ ...toColumns(input), id, stage: 'draft', createdAt: work.now })
    .execute();
  return readSurvey(work.tx, id);
}

export async function editSurvey(work: Work, id: string, input: SurveyInput): Promise<Survey> {
  const survey = await lockSurvey(work, id, input.version);
  const columns = toColumns(input);
  const isAskingTheSame =
    columns.audience === survey.audience &&
    columns.questions === JSON.stringify(survey.questions) &&
    columns.asksRace === toBit(survey.asksRace);
  if (survey.stage !== 'draft' && !isAskingTheSame)
    throw conflict('Its questions cannot change once it has opened, as both rounds must ask the same.');
  if (columns.term !== survey.term) await checkTerm(work, input, id);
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
  if (stage === 'closed') await sealTotals(work, id);
  return { ...survey, stage };
}

export async function deleteSurvey(work: Work, id: string): Promise<void> {
  const { beforeCount, afterCount } = await lockSurvey(work, id);
  if (beforeCount + afterCount > 0) throw conflict('People have answered it, so it is kept for the report.');
  await work.tx.deleteFrom('surveys').where('id', '=', id).execute();
}
