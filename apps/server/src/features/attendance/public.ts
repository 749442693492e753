export { type AsOf, hasCompleted, sessionsAttended, sessionsCounted } from './measures';
export { readAsOf, selectRecords, toRecord } from './records';
export { readThreshold, setThreshold } from './thresholds';
