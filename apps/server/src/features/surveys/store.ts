import type { Survey } from '@finlit/shared/surveys/contract';
import type { KnowledgeQuestion } from '@finlit/shared/surveys/inputs';
import { type Expression, type RawBuilder, type Selectable, type SqlBool, sql } from 'kysely';
import type { Database } from '../../db/tables';
import type { SurveysTable } from '../../db/tables/surveys';
import { found } from '../../http/problem';

export function parseQuestions(json: string): KnowledgeQuestion[] {
  return JSON.parse(json);
}

export function toSurvey(row: Selectable<SurveysTable>): Survey {
  return { ...row, questions: parseQuestions(row.questions), asksRace: row.asksRace === 1 };
}

export async function readSurvey(db: Database, id: string): Promise<Survey> {
  return toSurvey(
    found(await db.selectFrom('surveys').selectAll().where('id', '=', id).executeTakeFirst(), 'survey'),
  );
}

/** Where joined terms brought a survey each, she stays with the one that she began. */
function hasBegunAnother(userId: string | Expression<unknown>): RawBuilder<SqlBool> {
  return sql`(select begun.surveyId from surveyAnswers as begun
    join surveys as sibling on sibling.id = begun.surveyId
    where begun.userId = ${userId} and sibling.term = surveys.term limit 1) is not null
    and (select own.round from surveyAnswers as own
      where own.userId = ${userId} and own.surveyId = surveys.id limit 1) is null`;
}

/** The school under which a person's answers count, or null if the survey is not for her. `surveys` must be in scope. */
export function schoolOfRespondent(userId: string | Expression<unknown>): RawBuilder<string | null> {
  // The status is wrapped so that SQLite starts from her enrollments, not from every approved one.
  return sql`(case when surveys.audience = 'alumnae'
    then (select coalesce(her.schoolId, 'none') from users as her where her.id = ${userId} and her.role = 'alumna')
    when ${hasBegunAnother(userId)} then null
    else (select min(programs.schoolId) from enrollments join programs on programs.id = enrollments.programId
      where enrollments.userId = ${userId} and coalesce(enrollments.status, '') = 'approved'
      and programs.term = surveys.term and programs.archivedAt is null) end)`;
}
