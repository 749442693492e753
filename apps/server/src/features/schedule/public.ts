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
export { editSession, lockSession } from './edit';
export { tellVolunteersOfNew } from './places';
export { readSession } from './records';
export { sessionsInPlace, type ZonedSession } from './store';
export { showsItWasTaken, wasTaken } from './taken';
export { stateWarnings, withDateWarnings } from './warnings';
export { describeZoneChange, withZoneChange } from './zone-change';
