import { Type } from '@sinclair/typebox';
import { BulkResult, Count, type Endpoints, Page } from '../api/endpoint';
import { User } from '../profile/contract';
import { classInput, peopleBulkInput, peopleQuery, personChanges, personInput } from './inputs';

export const peopleContract = {
  'GET /users': { summary: 'List people', query: peopleQuery, response: Page(User) },
  'POST /users': { summary: 'Add a person', body: personInput, response: User, creates: true },
  'GET /users/:id': { summary: 'Read a person', response: User },
  'PATCH /users/:id': { summary: 'Edit a person', previews: true, body: personChanges, response: User },
  'POST /users/:id/verify': { summary: 'Verify a person', previews: true },
  'POST /users/:id/graduate': { summary: 'Graduate a student', previews: true },
  'POST /users/:id/suspend': { summary: 'Suspend an account', previews: true },
  'POST /users/:id/restore': { summary: 'Lift a suspension', previews: true },
  'DELETE /users/:id': { summary: 'Delete an account', previews: true },
  'POST /users/bulk': {
    summary: 'Act on many people',
    previews: true,
    body: peopleBulkInput,
    response: BulkResult,
  },
  'POST /graduations': {
    summary: 'Graduate a class',
    previews: true,
    body: classInput,
    response: Type.Object({ count: Count }),
  },
} as const satisfies Endpoints;
