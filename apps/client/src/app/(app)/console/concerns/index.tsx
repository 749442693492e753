export { ConcernsScreen as default } from '#/features/safeguarding/staff/concerns-screen';
