export { selectConcerns } from './concerns';
export { selectUncoveredSessions } from './cover';
export { isCleared } from './gates';
export { tellStaff } from './tell-staff';
