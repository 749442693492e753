export { CohortScreen as default } from '#/features/cohort/cohort-screen';
