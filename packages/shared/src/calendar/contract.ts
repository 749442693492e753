import { Type } from '@sinclair/typebox';
import { type Endpoints, Instant, Nullable, Text } from '../api/endpoint';

export const calendarContract = {
  'GET /me/calendar-feed': {
    summary: 'Check whether my calendar feed is on',
    response: Type.Object({ createdAt: Nullable(Instant) }),
  },
  'PUT /me/calendar-feed': {
    summary: 'Make a new address for my calendar feed, ending the old one',
    response: Type.Object({ url: Text, createdAt: Instant }),
  },
  'DELETE /me/calendar-feed': { summary: 'Turn off my calendar feed' },
  'GET /calendar/:token/schedule.ics': { summary: 'Read a calendar feed', download: 'text/calendar' },
  'GET /sessions/:id/calendar.ics': {
    summary: 'Download a session for a calendar',
    download: 'text/calendar',
  },
} as const satisfies Endpoints;
