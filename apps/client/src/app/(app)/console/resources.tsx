export { ResourcesScreen as default } from '#/features/resources/staff/resources-screen';
