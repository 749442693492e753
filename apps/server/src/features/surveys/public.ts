export { saveAnswers } from './answers';
export { addCounts, type Counts, groupMeasure } from './disclosure';
export { parseQuestions } from './store';
export { moveSurveyTotals } from './totals';
