export { liveLessons } from './store';
