// What other features may do to sessions.
export { cancelCohortSessions } from './cancel';
export { copySessions } from './copy';
