import { type Static, Type } from '@sinclair/typebox';
import { BulkResult, Count, type Endpoints, Id, OneOf, Page, Text } from '../api/endpoint';
import * as field from '../input/fields';
import { User } from '../profile/contract';
import { classInput, peopleBulkInput, peopleQuery, personChanges, personInput } from './inputs';

/** A program that a person has registered for. */
export const Registration = Type.Object({
  id: Id,
  programId: Id,
  programTitle: Text,
  term: Text,
  status: OneOf(['pending', 'approved', 'waitlisted', 'declined', 'withdrawn']),
});
export type Registration = Static<typeof Registration>;

const HeadCount = Type.Object({ count: Count });

export const peopleContract = {
  'GET /users': { summary: 'List people', query: peopleQuery, response: Page(User) },
  'POST /users': { summary: 'Add a person', body: personInput, response: User, creates: true },
  'GET /users/:id': { summary: 'Read a person', response: User },
  'GET /users/:id/enrollments': {
    summary: "List a person's enrollments",
    query: field.pageQuery(),
    response: Page(Registration),
  },
  'PATCH /users/:id': { summary: 'Edit a person', body: personChanges, response: User },
  'POST /users/:id/verify': { summary: 'Verify a person' },
  'POST /users/:id/graduate': { summary: 'Graduate a student' },
  'POST /users/:id/suspend': { summary: 'Suspend an account' },
  'POST /users/:id/restore': { summary: 'Lift a suspension' },
  'DELETE /users/:id': { summary: 'Delete an account' },
  'POST /users/bulk': { summary: 'Act on many people', body: peopleBulkInput, response: BulkResult },
  'GET /graduations/preview': {
    summary: 'Count the students of a class',
    query: classInput,
    response: HeadCount,
  },
  'POST /graduations': { summary: 'Graduate a class', body: classInput, response: HeadCount },
} as const satisfies Endpoints;
