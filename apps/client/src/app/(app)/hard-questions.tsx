export { HardQuestionsScreen as default } from '#/features/learning/hard-questions-screen';
