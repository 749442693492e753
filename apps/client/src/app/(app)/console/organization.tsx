export { OrganizationScreen as default } from '#/features/organization/staff/organization-screen';
