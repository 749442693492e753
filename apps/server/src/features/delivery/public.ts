export { registerDevice } from './devices';
