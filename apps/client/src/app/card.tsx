export { CardScreen as default } from '#/features/sign-in/card-screen';
