export { ConcernScreen as default } from '#/features/safeguarding/staff/concern-screen';
