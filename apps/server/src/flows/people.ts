import { countOf } from '@finlit/shared/text/counts';
import type { Feature } from '../features/feature';
import { readUser } from '../features/people/store';
import { staff } from '../http/access';
import { readToken } from '../http/credentials';
import { badFields } from '../http/problem';
import { route } from '../http/route';
import { editPerson } from './edit-person';
import { graduateClass, selectClass } from './graduate';
import { mergeSchool } from './merge-schools';
import { actOnPeople, personActions } from './person-actions';

/** Staff's changes to people and schools that reach into seats, sign-ins or programs. */
export const peopleFlows: Feature = {
  routes: [
    route('PATCH /users/:id', {
      access: staff,
      handle: (_, { viewer, params, body, http, write, noteForAudit }) =>
        write(async (work) => {
          noteForAudit(
            await editPerson(work, params.id, body, { id: viewer.id, token: readToken(http.request) }),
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
      handle: ({ db }, { query }) =>
        selectClass(db, query).select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow(),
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
