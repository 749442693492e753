export { selectEnrolled, selectSeated, toRecords } from './records';
export { joinThresholds, readThreshold, setThreshold } from './thresholds';
