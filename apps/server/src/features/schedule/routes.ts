import { countOf } from '@finlit/shared/text/counts';
import { appliedInQuery, overRecord, overRecords } from '../../belonging/reach';
import { members, staff } from '../../http/access';
import { route } from '../../http/route';
import { cancelSession, cancelSessions, countCancellation } from './cancel';
import { createSeries, createSession } from './create';
import { findDoubleBookings } from './double-bookings';
import { editSession } from './edit';
import { readSchedule } from './my-schedule';
import { listSessions, readSession, selectSessionRecords, toSummaries } from './records';
import { addRsvp, listRsvps, removeRsvp } from './rsvps';

export const scheduleRoutes = [
  route('GET /me/schedule', {
    access: members,
    handle: ({ db, clock }, { viewer, query }) => readSchedule(db, viewer, clock.now(), query),
  }),

  route('GET /sessions', {
    access: staff,
    reach: appliedInQuery,
    handle: ({ db, clock }, { viewer, query }) => listSessions(db, viewer, clock.now(), query),
  }),

  route('GET /sessions/:id', {
    access: members,
    handle: ({ db, clock }, { viewer, params }) => readSession(db, viewer, params.id, clock.now()),
  }),

  route('POST /sessions', {
    access: staff,
    reach: overRecords(({ body }) => ({ cohort: body.cohortId ?? null, person: body.volunteerIds })),
    handle: (_, { viewer, body, write }) =>
      write(async (work) => readSession(work.tx, viewer, await createSession(work, body), work.now)),
  }),

  route('PATCH /sessions/:id', {
    access: staff,
    reach: overRecords(({ params, body }) => ({ session: params.id, person: body.volunteerIds })),
    handle: (_, { viewer, params, query, body, write, noteForAudit }) =>
      write(async (work) => {
        const ids = await editSession(work, params.id, body, query.scope);
        if (ids.length > 1) noteForAudit(countOf(ids.length, 'session'));
        return readSession(work.tx, viewer, params.id, work.now, ids);
      }),
  }),

  route('DELETE /sessions/:id', {
    access: staff,
    reach: overRecord('session'),
    handle(_, { params, query, write, noteForAudit }) {
      if (query.scope === 'following') noteForAudit('and the rest of its series');
      return write((work) => cancelSession(work, params.id, query.scope));
    },
  }),

  route('POST /sessions/cancel', {
    access: staff,
    reach: overRecords(({ body }) => ({ session: body.ids })),
    handle(_, { body, write, noteForAudit }) {
      noteForAudit(countOf(body.ids.length, 'session'));
      return write((work) => cancelSessions(work, body.ids));
    },
  }),

  route('GET /sessions/:id/cancellation', {
    access: staff,
    reach: overRecord('session'),
    handle: ({ db, clock }, { params, query }) => countCancellation(db, clock.now(), params.id, query.scope),
  }),

  route('POST /session-series', {
    access: staff,
    reach: overRecords(({ body }) => ({ cohort: body.cohortId ?? null, person: body.volunteerIds })),
    handle: (_, { viewer, body, write, noteForAudit }) =>
      write(async (work) => {
        const { seriesId, sessionIds } = await createSeries(work, body);
        const rows = await selectSessionRecords(work.tx, work.now)
          .where('seriesId', '=', seriesId)
          .orderBy('startsAt')
          .execute();
        noteForAudit(countOf(rows.length, 'session'));
        return {
          id: seriesId,
          cohortId: body.cohortId,
          title: body.title,
          sessions: await toSummaries(work.tx, viewer, rows),
          warnings: await findDoubleBookings(work.tx, sessionIds),
        };
      }),
  }),

  route('PUT /sessions/:id/rsvp', {
    access: members,
    audited: false,
    handle: (_, { viewer, params, write }) =>
      write(async (work) => {
        await addRsvp(work, viewer, params.id);
        return readSession(work.tx, viewer, params.id, work.now);
      }),
  }),

  route('DELETE /sessions/:id/rsvp', {
    access: members,
    audited: false,
    handle: (_, { viewer, params, write }) => write((work) => removeRsvp(work, viewer.id, params.id)),
  }),

  route('GET /sessions/:id/rsvps', {
    access: staff,
    reach: overRecord('session'),
    handle: ({ db, clock }, { params, query }) => listRsvps(db, params.id, query, clock.now()),
  }),
];
