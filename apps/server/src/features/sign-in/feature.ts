import type { Feature } from '../feature';
import { signInRoutes } from './routes';
import { forgetAddress } from './service';

export const signInFeature: Feature = {
  routes: signInRoutes,
  erasePerson: (work, { email }) => forgetAddress(work, email),
};
