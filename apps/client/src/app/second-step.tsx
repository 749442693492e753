export { SecondStepScreen as default } from '#/features/sign-in/second-step-screen';
