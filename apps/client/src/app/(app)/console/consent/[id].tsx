export { RequirementScreen as default } from '#/features/consent/staff/requirement-screen';
