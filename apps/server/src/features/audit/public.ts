export { recordAction } from './store';
