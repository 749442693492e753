export { QueueScreen as default } from '#/features/enrollment/staff/queue-screen';
