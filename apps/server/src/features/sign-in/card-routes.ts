import { limits } from '@finlit/shared/limits';
import type { SignInCard } from '@finlit/shared/sign-in/contract';
import { selectMemberships } from '../../belonging/membership';
import { overRecord } from '../../belonging/reach';
import { staff } from '../../http/access';
import { conflict, found } from '../../http/problem';
import { route } from '../../http/route';
import type { Context } from '../../ports/context';
import { lockUser } from '../people/public';
import { issueCards } from './cards';

function refuseUnderClerk({ config }: Context): void {
  if (config.clerk) throw conflict('This server signs people in through Clerk, which takes no cards.');
}

// The answers hold secrets, so these use `writeStep`, which keeps nothing for a retry. A retry makes new cards.
export const cardRoutes = [
  route('POST /users/:id/sign-in-card', {
    access: staff,
    reach: overRecord('person'),
    handle(context, { params, writeStep }) {
      refuseUnderClerk(context);
      return writeStep(async (work) => {
        const user = await lockUser(work, params.id);
        if (user.role !== 'student') throw conflict('Sign-in cards are for students only.');
        if (user.suspendedAt) throw conflict('Her account is paused. Restore it first.');
        return (await issueCards(work, [user]))[0] as SignInCard;
      });
    },
  }),

  route('POST /cohorts/:id/sign-in-cards', {
    access: staff,
    reach: overRecord('cohort'),
    async handle(context, { params, writeStep }) {
      refuseUnderClerk(context);
      const cohort = context.db.selectFrom('cohorts').select('id').where('id', '=', params.id);
      found(await cohort.executeTakeFirst(), 'cohort');
      return writeStep(async (work) => {
        const students = await selectMemberships(work.tx)
          .innerJoin('users', 'users.id', 'membership.userId')
          .select(['users.id', 'users.name'])
          .where('membership.cohortId', '=', params.id)
          .where('users.role', '=', 'student')
          .where('users.suspendedAt', 'is', null)
          .orderBy('users.searchText')
          .limit(limits.bulkItems + 1)
          .execute();
        if (students.length === 0) throw conflict('This cohort has no students who can sign in.');
        if (students.length > limits.bulkItems)
          throw conflict(
            `The limit is ${limits.bulkItems} cards at once. Print each from the student's page, or split the cohort.`,
          );
        return { cards: await issueCards(work, students) };
      });
    },
  }),
];
