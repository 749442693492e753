import { anyone, members } from '../../http/access';
import { route } from '../../http/route';
import { registerDevice, releaseDevice } from './devices';

export const deliveryRoutes = [
  route('POST /me/devices', {
    access: members,
    audited: false,
    handle: (_, request) => request.write((work) => registerDevice(work, request, request.body.token)),
  }),

  // A phone that has signed out has no other proof than the token, which is a secret of its own.
  route('POST /devices/release', {
    access: anyone,
    audited: false,
    handle: (_, { body, write }) => write((work) => releaseDevice(work, body.token)),
  }),
];
