export { ConductScreen as default } from '#/features/safeguarding/conduct-screen';
