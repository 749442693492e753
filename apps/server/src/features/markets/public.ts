export { refreshSeries } from './jobs';
