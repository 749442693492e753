export { SurveysScreen as default } from '#/features/surveys/staff/surveys-screen';
