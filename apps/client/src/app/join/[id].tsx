export { JoinScreen as default } from '#/features/programs/join-screen';
