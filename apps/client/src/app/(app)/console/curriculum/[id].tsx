export { LessonEditorScreen as default } from '#/features/learning/staff/lesson-editor-screen';
