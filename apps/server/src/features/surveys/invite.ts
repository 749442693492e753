import type { Survey } from '@finlit/shared/surveys/contract';
import type { Round } from '@finlit/shared/surveys/names';
import { sql } from 'kysely';
import { transact } from '../../db/transact';
import { enqueue, type Job } from '../../jobs/job';
import { notify } from '../notifications/public';
import { schoolOfRespondent } from './store';

const batchSize = 500;

function invitation({ audience }: Pick<Survey, 'audience'>, round: Round): string {
  if (audience === 'alumnae') return 'Tell us where you are now. It takes a minute.';
  return round === 'before'
    ? 'A few quick questions as you start. It is not a test, and there is no grade.'
    : 'A few quick questions as you finish. It is not a test, and there is no grade.';
}

/** Tells everyone whom an open round is for. It looks at one batch of people, then queues the next. */
export const inviteToSurvey: Job<{ surveyId: string; round: Round; afterId: string }> = {
  kind: 'invite-to-survey',
  queue: 'bulk',
  run: (context, { surveyId, round, afterId }) =>
    transact(context, async (work) => {
      const open = work.tx
        .selectFrom('surveys')
        .where('surveys.id', '=', surveyId)
        .where('stage', '=', round);
      const survey = await open.select(['title', 'audience']).executeTakeFirst();
      if (!survey) return;
      const people = await work.tx
        .selectFrom('users')
        .select(['id', open.select(schoolOfRespondent(sql.ref('users.id')).as('id')).as('schoolId')])
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(batchSize)
        .execute();
      const invited = people.filter(({ schoolId }) => schoolId !== null).map(({ id }) => id);
      await notify(work, invited, {
        kind: 'essential',
        title: survey.title,
        body: invitation(survey, round),
        targetType: 'survey',
        targetId: surveyId,
        uniqueKey: `survey:${surveyId}:${round}`,
      });
      const last = people[batchSize - 1];
      if (last) await enqueue(work, inviteToSurvey, { surveyId, round, afterId: last.id });
    }),
};
