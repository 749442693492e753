export { certificateIsReady } from './jobs';
