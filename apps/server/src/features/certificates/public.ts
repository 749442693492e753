export { announceEarned } from './jobs';
