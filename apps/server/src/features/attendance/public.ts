export { selectEnrolled, selectSeated, toRecords } from './records';
export { readThreshold, setThreshold } from './thresholds';
