export { LearnScreen as default } from '#/features/learning/learn-screen';
