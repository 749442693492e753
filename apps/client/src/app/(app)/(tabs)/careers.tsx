export { CareersScreen as default } from '#/features/careers/careers-screen';
