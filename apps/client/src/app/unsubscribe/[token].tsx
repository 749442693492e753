export { UnsubscribeScreen as default } from '#/features/delivery/unsubscribe-screen';
