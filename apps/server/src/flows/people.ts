import { countOf } from '@finlit/shared/text/counts';
import type { Feature } from '../features/feature';
import { readUser } from '../features/people/public';
import { staff } from '../http/access';

import { badFields } from '../http/problem';
import { route } from '../http/route';
import { editPerson } from './edit-person';
import { countClass, graduateClass } from './graduate';
import { mergeSchool } from './merge-schools';
import { actOnPeople, personActions } from './person-actions';

/** Staff's changes to people and schools that reach into seats, sign-ins or programs. */
export const peopleFlows: Feature = {
  routes: [
    route('PATCH /users/:id', {
      access: staff,
      handle: (_, { viewer, caller, params, body, write, noteForAudit }) =>
        write(async (work) => {
          noteForAudit(
            await editPerson(work, params.id, body, { id: viewer.id, signInHash: caller.signInHash }),
          );
          return readUser(work.tx, params.id, work.now);
        }),
    }),

    ...Object.values(personActions).map(({ key, run }) =>
      route(key, {
        access: staff,
        handle: (_, { viewer, params, write }) => write((work) => run(work, params.id, viewer.id)),
      }),
    ),

    route('POST /users/bulk', {
      access: staff,
      audited: false,
      handle: (context, { viewer, body }) => actOnPeople(context, body, viewer.id),
    }),

    route('GET /graduations/preview', {
      access: staff,
      handle: ({ db, clock }, { query }) => countClass(db, query, clock.now()),
    }),

    route('POST /graduations', {
      access: staff,
      async handle(context, { body, noteForAudit }) {
        if (body.gradYear > new Date(context.clock.now()).getUTCFullYear())
          throw badFields({ gradYear: `The class of ${body.gradYear} is still in school.` });
        const count = await graduateClass(context, body);
        noteForAudit(`class of ${body.gradYear}, ${countOf(count, 'student')}`);
        return { count };
      },
    }),

    route('POST /schools/:id/merge', {
      access: staff,
      handle: (_, { params, body, write }) => write((work) => mergeSchool(work, params.id, body.intoId)),
    }),
  ],
};
