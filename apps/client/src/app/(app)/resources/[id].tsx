export { ResourceScreen as default } from '#/features/resources/resource-screen';
