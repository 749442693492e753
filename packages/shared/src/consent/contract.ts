import { type Static, Type } from '@sinclair/typebox';
import Joi from 'joi';
import {
  BulkResult,
  Count,
  type Endpoints,
  Flag,
  Id,
  Instant,
  Nullable,
  OneOf,
  Page,
  Text,
} from '../api/endpoint';
import * as field from '../input/fields';
import { emailStates } from '../mail/states';
import { consentRequestInput, guardianAnswer, paperFormInput, requirementInput } from './inputs';
import { consentDecisions, consentStatuses } from './rules';

const Kind = OneOf(['program', 'event']);
const Status = OneOf(consentStatuses);
/** Of the latest email to her guardian. Null where none is on record. */
const EmailState = Nullable(OneOf(emailStates));

/** Its id is that of the program or event. */
export const ConsentRequirement = Type.Object({
  id: Id,
  kind: Kind,
  title: Text,
  term: Nullable(Text),
  schoolName: Nullable(Text),
  startsAt: Nullable(Instant),
  required: Flag,
  text: Text,
  signed: Count,
  missing: Count,
  version: Count,
});
export type ConsentRequirement = Static<typeof ConsentRequirement>;

/** Its id is the student's. */
export const StudentConsent = Type.Object({
  id: Id,
  name: Text,
  consentId: Nullable(Id),
  status: Status,
  guardianEmail: Nullable(Text),
  emailState: EmailState,
  /** A guardian has said no to this form or another, so only staff choose the address. */
  onlyStaffAsk: Flag,
  requestedAt: Nullable(Instant),
  decidedAt: Nullable(Instant),
});
export type StudentConsent = Static<typeof StudentConsent>;

export const MyConsent = Type.Object({
  subjectId: Id,
  kind: Kind,
  title: Text,
  status: Status,
  guardianEmail: Nullable(Text),
  emailState: EmailState,
  /** After a guardian's no, to any form, only staff send one. */
  onlyStaffAsk: Flag,
  /** She said that she would come, and is off the list until a guardian signs. */
  rsvpOnHold: Flag,
});
export type MyConsent = Static<typeof MyConsent>;

export const GuardianForm = Type.Object({
  organizationName: Text,
  studentName: Text,
  title: Text,
  /** Once she has answered, the text that she answered. */
  text: Text,
  textId: Id,
  status: Status,
  guardianName: Nullable(Text),
  decidedAt: Nullable(Instant),
});
export type GuardianForm = Static<typeof GuardianForm>;

const Decision = Type.Object({
  id: Id,
  decision: OneOf(consentDecisions),
  method: OneOf(['link', 'paper']),
  guardianName: Nullable(Text),
  guardianEmail: Nullable(Text),
  text: Text,
  createdAt: Instant,
});

export interface ConsentScope {
  programId?: string;
  sessionId?: string;
}

export const consentContract = {
  'GET /consent-requirements': {
    summary: 'List what needs guardian consent',
    query: field.pageQuery<{ search?: string }>({ search: field.search }),
    response: Page(ConsentRequirement),
  },
  'GET /consent-requirements/:id': { summary: 'Read a consent requirement', response: ConsentRequirement },
  'PUT /consent-requirements/:id': {
    summary: 'Set guardian consent for a program or event',
    previews: true,
    body: requirementInput,
    response: ConsentRequirement,
  },
  'GET /consent-requirements/:id/students': {
    summary: "List students' consent",
    query: field.pageQuery<{ search?: string; signed?: boolean }>({
      search: field.search,
      signed: field.flag('Signed'),
    }),
    response: Page(StudentConsent),
  },
  'POST /consent-requirements/:id/reminders': {
    summary: 'Email guardians again',
    body: Joi.object<{ userIds: string[] }>({ userIds: field.ids('Students').min(1).required() }),
    response: BulkResult,
  },
  'POST /consents': {
    summary: 'Ask a guardian for consent',
    body: consentRequestInput,
    response: StudentConsent,
    creates: true,
  },
  'POST /consents/paper': {
    summary: 'Record a paper consent form',
    body: paperFormInput,
    response: StudentConsent,
    creates: true,
  },
  'GET /consents/:id/decisions': {
    summary: "List a guardian's answers, with the text of each",
    query: field.pageQuery(),
    response: Page(Decision),
  },
  'GET /me/consents': {
    summary: 'Read my consent for a program or a session',
    query: Joi.object<ConsentScope>({ programId: field.id('Program'), sessionId: field.id('Session') }),
    response: Type.Object({ consents: Type.Array(MyConsent) }),
  },
  'GET /consent-links/:token': { summary: "Read a guardian's form", response: GuardianForm },
  'POST /consent-links/:token/answer': {
    summary: 'Sign or refuse consent',
    body: guardianAnswer,
    response: GuardianForm,
  },
  'POST /consent-links/:token/withdrawal': { summary: 'Withdraw consent', response: GuardianForm },
} as const satisfies Endpoints;
