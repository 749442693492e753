export { SessionScreen as default } from '#/features/schedule/session-screen';
