export { RequirementsScreen as default } from '#/features/consent/staff/requirements-screen';
