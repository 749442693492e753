import { type Endpoints, Page } from '../api/endpoint';
import { User } from '../profile/contract';
import { peopleQuery } from './inputs';

export const peopleContract = {
  'GET /users': { summary: 'List people', query: peopleQuery, response: Page(User) },
  'GET /users/:id': { summary: 'Read a person', response: User },
} as const satisfies Endpoints;
