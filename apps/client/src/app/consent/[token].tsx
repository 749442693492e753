export { GuardianScreen as default } from '#/features/consent/guardian-screen';
