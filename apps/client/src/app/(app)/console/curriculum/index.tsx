export { CurriculumScreen as default } from '#/features/learning/staff/curriculum-screen';
