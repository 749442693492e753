export { readForCalendar } from './calendar-window';
export { cancelCohortSessions } from './cancel';
export { copySessions } from './copy';
export { readSession } from './records';
export { sessionsInPlace } from './store';
export { describeZoneChange, withZoneChange } from './zone-change';
