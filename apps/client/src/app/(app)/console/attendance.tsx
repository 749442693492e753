export { AttendanceScreen as default } from '#/features/attendance/staff/attendance-screen';
