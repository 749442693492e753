export { ReportConcernScreen as default } from '#/features/safeguarding/report-concern-screen';
