export { ClearancesScreen as default } from '#/features/safeguarding/staff/clearances-screen';
