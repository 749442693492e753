export { ProgramScreen as default } from '#/features/programs/program-screen';
