export { selectConcerns } from './concerns';
export { selectUncoveredSessions } from './cover';
