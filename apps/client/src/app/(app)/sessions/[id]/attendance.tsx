export { RosterScreen as default } from '#/features/attendance/roster-screen';
