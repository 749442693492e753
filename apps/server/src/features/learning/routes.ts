import { overRecords } from '../../belonging/reach';
import { forbidden, members, only } from '../../http/access';
import { found } from '../../http/problem';
import { route } from '../../http/route';
import { openUpload } from '../resources/public';
import { findHardQuestions, findTaughtCohorts } from './hard-questions';
import { answerQuestion, recordProgress } from './progress';
import { readCurriculum, readLesson, visibleLessons } from './store';

export const learningRoutes = [
  route('GET /curriculum', {
    access: members,
    handle: ({ db }, { viewer, query }) => readCurriculum(db, viewer, query),
  }),

  route('GET /lessons/:id', {
    access: members,
    handle: ({ db }, { viewer, params }) => readLesson(db, viewer, params.id),
  }),

  route('GET /lessons/:id/file', {
    access: members,
    async handle(context, { viewer, params }) {
      const lesson = visibleLessons(context.db, viewer).select('fileKey').where('id', '=', params.id);
      return openUpload(context, found(await lesson.executeTakeFirst(), 'lesson').fileKey);
    },
  }),

  route('PUT /lessons/:id/progress', {
    access: members,
    audited: false,
    handle: (_, { viewer, params, body, write }) =>
      write((work) => recordProgress(work, viewer, params.id, body.finished)),
  }),

  route('PUT /questions/:id/answer', {
    access: members,
    audited: false,
    handle: (_, { viewer, params, body, write }) =>
      write((work) => answerQuestion(work, viewer, params.id, body.choice)),
  }),

  route('GET /hard-questions', {
    access: only('volunteer', 'staff'),
    reach: overRecords(({ query }) => ({ cohort: query.cohortId })),
    async handle({ db }, { viewer, query }) {
      const cohorts = viewer.verified ? await findTaughtCohorts(db, viewer.id) : [];
      const cohortId = query.cohortId ?? cohorts[0]?.id;
      if (!cohortId) return { cohorts, cohortId: null, questions: [] };
      if (viewer.role !== 'staff' && !cohorts.some(({ id }) => id === cohortId)) throw forbidden();
      return { cohorts, cohortId, questions: await findHardQuestions(db, cohortId, query.lessonId) };
    },
  }),
];
