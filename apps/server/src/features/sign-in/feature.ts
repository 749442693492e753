import type { Feature } from '../feature';
import { deleteAtClerkJob } from './clerk-records';
import { signInRoutes } from './routes';
import { forgetCaller } from './service';

export const signInFeature: Feature = {
  routes: signInRoutes,
  jobs: [deleteAtClerkJob],
  erasePerson: (work, { email, clerkId }) => forgetCaller(work, { email, externalId: clerkId }),
};
