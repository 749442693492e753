export { SessionsScreen as default } from '#/features/schedule/staff/sessions-screen';
