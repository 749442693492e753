export { ConsoleScreen as default } from '#/console/console-screen';
