import { signedIn } from '../../http/access';
import { Problem } from '../../http/problem';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readUser } from '../people/store';

export const profileFeature: Feature = {
  routes: [
    route('GET /me', {
      access: signedIn,
      async handle({ db, clock }, { viewer }) {
        if (!viewer) throw new Problem(404, 'You have no profile yet.', { code: 'no-profile' });
        return readUser(db, viewer.id, clock.now());
      },
    }),
  ],
};
