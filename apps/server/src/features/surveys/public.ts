export { saveAnswers } from './answers';
export { addCounts, type Counts, groupMeasure } from './disclosure';
export { parseQuestions } from './store';
export { inviteNewcomers, lockSurveysOf, moveSurveysToTerm } from './terms';
export { moveSurveyTotals } from './totals';
