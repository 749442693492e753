import { type Static, Type } from '@sinclair/typebox';
import { Count, type Endpoints, Flag, Nullable, OneOf, Text } from '../api/endpoint';
import { MailTrouble } from '../mail/contract';
import { organizationInput } from './inputs';

export const Organization = Type.Object({
  name: Text,
  timeZone: Text,
  contactEmail: Nullable(Text),
  version: Count,
});
export type Organization = Static<typeof Organization>;

const DiskSpace = OneOf(['enough', 'low', 'full']);
export type DiskSpace = Static<typeof DiskSpace>;

export const Overview = Type.Object({
  waiting: Type.Object({
    concerns: Count,
    /** Pending students for whose sake a free seat is kept from the waitlist. */
    seatKeepers: Count,
    registrations: Count,
    /** Seats that students still hold at a school that they have left. */
    seatsLeftBehind: Count,
    uncoveredSessions: Count,
    people: Count,
    schools: Count,
    postings: Count,
    /** Refused or expired in the last 24 hours. */
    missedEmails: Count,
    failedJobs: Count,
  }),
  mailTrouble: Nullable(MailTrouble),
  /** The steps from an empty install to the first open program. */
  setup: Type.Object({ named: Flag, hasSchool: Flag, hasProgram: Flag, hasOpened: Flag }),
  /** The staff member's own address that is copied on emails, for as long as the organization has none. */
  standInEmail: Nullable(Text),
  /** The server's. While it is full, nothing can be saved. */
  diskSpace: DiskSpace,
});
export type Overview = Static<typeof Overview>;

export const organizationContract = {
  'GET /organization': { summary: 'Read the organization', response: Organization },
  'PUT /organization': { summary: 'Edit the organization', body: organizationInput, response: Organization },
  'GET /overview': { summary: 'Count what is waiting for staff', response: Overview },
} as const satisfies Endpoints;
