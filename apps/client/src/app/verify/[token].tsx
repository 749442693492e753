export { VerifyScreen as default } from '#/features/certificates/verify-screen';
