export { WelcomeScreen as default } from '#/features/profile/welcome-screen';
