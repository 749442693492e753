export { ManageProgramScreen as default } from '#/features/programs/staff/manage-program-screen';
