export { ProgramsTableScreen as default } from '#/features/programs/staff/programs-table-screen';
