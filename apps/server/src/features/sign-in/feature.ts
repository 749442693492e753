import { toInstant } from '@finlit/shared/time/units';
import type { Feature } from '../feature';
import { cardRoutes } from './card-routes';
import { deleteAtClerkJob } from './clerk-records';
import { ownSignInRoutes, readBuiltInSignIns } from './own-sign-ins';
import { signInRoutes } from './routes';
import { removeSecondStep } from './second-step';
import { secondStepRoutes } from './second-step-routes';
import { forgetCaller } from './service';

export const signInFeature: Feature = {
  routes: [...signInRoutes, ...cardRoutes, ...ownSignInRoutes, ...secondStepRoutes],
  jobs: [deleteAtClerkJob],
  async erasePerson(work, { id, email, clerkId }) {
    await forgetCaller(work, { email, externalId: clerkId });
    await removeSecondStep(work, id);
  },
  async exportPerson(db, { id, email }) {
    const card = await db
      .selectFrom('signInCards')
      .select('expiresAt')
      .where('userId', '=', id)
      .executeTakeFirst();
    const step = await db
      .selectFrom('secondSteps')
      .select('turnedOnAt')
      .where('userId', '=', id)
      .executeTakeFirst();
    return {
      signIns: (await readBuiltInSignIns(db, email)).map(({ id: _, expiresAt: __, ...signIn }) => signIn),
      ...(card && { signInCardExpiresAt: toInstant(card.expiresAt) }),
      ...(step?.turnedOnAt && { secondStepOnSince: toInstant(step.turnedOnAt) }),
    };
  },
};
