export { PersonScreen as default } from '#/console/person-screen';
