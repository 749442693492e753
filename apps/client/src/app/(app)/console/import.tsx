export { ImportScreen as default } from '#/features/imports/staff/import-screen';
