import type { LessonKind } from '@finlit/shared/learning/names';
import type { Generated } from 'kysely';
import type { Bit } from '../values';

export interface ModulesTable {
  id: string;
  title: string;
  summary: string;
  position: number;
  /** Names the starter content that it came from, so that it is added only once. */
  starterKey: string | null;
  version: Generated<number>;
  createdAt: number;
}

export interface LessonsTable {
  id: string;
  moduleId: string;
  position: number;
  title: string;
  kind: LessonKind;
  url: string | null;
  fileKey: string | null;
  /** Markdown, as are the notes. */
  body: string;
  facilitatorNotes: string;
  facilitatorOnly: Bit;
  /** Null for a PDF or a page, whose length is unknown. */
  minutes: number | null;
  starterKey: string | null;
  searchText: string;
  /** Set where it was deleted after someone had opened it. Only her own record still names it. */
  archivedAt: number | null;
  version: Generated<number>;
  createdAt: number;
}

interface QuestionsTable {
  id: string;
  lessonId: string;
  position: number;
  prompt: string;
  /** A JSON array of text. */
  choices: string;
  /** The index of the right choice. */
  answer: number;
  explanation: string;
}

export interface LearningTables {
  modules: ModulesTable;
  lessons: LessonsTable;
  lessonQuestions: QuestionsTable;
  /** Her first answer, which is the only one kept. */
  lessonAnswers: { userId: string; questionId: string; choice: number; createdAt: number };
  lessonProgress: { userId: string; lessonId: string; openedAt: number; finishedAt: number | null };
}
