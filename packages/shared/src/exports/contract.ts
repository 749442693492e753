import { announcementsContract } from '../announcements/contract';
import type { Endpoints } from '../api/endpoint';
import { attendanceContract } from '../attendance/contract';
import { auditContract } from '../audit/contract';
import { careersContract } from '../careers/contract';
import { consentContract } from '../consent/contract';
import { enrollmentContract } from '../enrollment/contract';
import { peopleContract } from '../people/contract';
import { programsContract } from '../programs/contract';
import { resourcesContract } from '../resources/contract';
import { safeguardingContract } from '../safeguarding/contract';
import { scheduleContract } from '../schedule/contract';
import { schoolsContract } from '../schools/contract';
import { surveysContract } from '../surveys/contract';

/** An export takes the same filters as its list. It is a POST because it is recorded in the audit log. */
function exportOf<Query>(
  table: string,
  { query }: { query: Query },
): { summary: string; query: Query; download: string } {
  return { summary: `Export ${table}`, query, download: 'text/csv' };
}

export const exportsContract = {
  'POST /exports/schools': exportOf('schools', schoolsContract['GET /schools']),
  'POST /exports/people': exportOf('people', peopleContract['GET /users']),
  'POST /exports/programs': exportOf('programs', programsContract['GET /programs']),
  'POST /exports/registrations': exportOf('registrations', enrollmentContract['GET /enrollments']),
  'POST /exports/sessions': exportOf('sessions', scheduleContract['GET /sessions']),
  'POST /exports/resources': exportOf('resources', resourcesContract['GET /resources']),
  'POST /exports/postings': exportOf('postings', careersContract['GET /managed-postings']),
  'POST /exports/announcements': exportOf('announcements', announcementsContract['GET /announcements']),
  'POST /exports/clearances': exportOf('clearances', safeguardingContract['GET /clearances']),
  'POST /exports/uncovered-sessions': exportOf(
    'sessions short of adults',
    safeguardingContract['GET /uncovered-sessions'],
  ),
  'POST /exports/concerns': exportOf('concerns', safeguardingContract['GET /concerns']),
  'POST /exports/consent-forms': exportOf('consent forms', consentContract['GET /consent-requirements']),
  'POST /exports/consent/:id': exportOf(
    "students' consent",
    consentContract['GET /consent-requirements/:id/students'],
  ),
  'POST /exports/attendance': exportOf('attendance', attendanceContract['GET /attendance']),
  'POST /exports/surveys': exportOf('the list of surveys', surveysContract['GET /surveys']),
  'POST /exports/audit-log': exportOf('the audit log', auditContract['GET /audit']),
} as const satisfies Endpoints;

export type ExportKey = keyof typeof exportsContract;
