import type { Probes } from '../probe';
import { memberPersonas, personas } from '../world';

const device = () => ({ body: { token: 'ExponentPushToken[probe]' } });

export const probes: Probes = {
  'POST /me/devices': { allowed: memberPersonas, call: device },
  'POST /devices/release': { allowed: personas, call: device },
};
