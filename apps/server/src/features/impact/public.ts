export { movePastTotals } from './keep-totals';
