export { readForCalendar } from './calendar-window';
export {
  cancelCohortSessions,
  cancelSessions,
  readChosen,
  readToCancel,
  readToRestore,
  restoreSessions,
} from './cancel';
export { copySessions } from './copy';
export { tellVolunteersOfNew } from './places';
export { readSession } from './records';
export { sessionsInPlace } from './store';
export { stateWarnings, withDateWarnings } from './warnings';
export { describeZoneChange, withZoneChange } from './zone-change';
