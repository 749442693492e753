export { RecordScreen as default } from '#/features/attendance/record-screen';
