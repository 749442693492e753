export { SecurityScreen as default } from '#/features/sign-in/security-screen';
