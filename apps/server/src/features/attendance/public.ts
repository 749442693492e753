export { lockClass, recordMarks } from './marks';
export { selectEnrolled, selectSeated, toRecords } from './records';
export { attendanceTakers } from './roster-routes';
export { joinThresholds, readThreshold, setThreshold } from './thresholds';
