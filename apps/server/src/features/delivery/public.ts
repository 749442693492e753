export { registerDevice } from './devices';
export { tally } from './health';
