import type { Probes } from '../probe';
import { memberPersonas, personas } from '../world';

export const probes: Probes = {
  'GET /me/calendar-feed': { allowed: memberPersonas },
  'PUT /me/calendar-feed': { allowed: memberPersonas },
  'DELETE /me/calendar-feed': { allowed: memberPersonas },
  'GET /calendar/:token/schedule.ics': {
    allowed: personas,
    async call({ student }) {
      const { url } = await student.call('PUT /me/calendar-feed');
      return { params: { token: url.split('/').at(-2) ?? '' } };
    },
  },
  'GET /sessions/:id/calendar.ics': {
    allowed: ['student', 'volunteer', 'alumna', 'staff'],
    call: ({ sessionId }) => ({ params: { id: sessionId } }),
  },
};
