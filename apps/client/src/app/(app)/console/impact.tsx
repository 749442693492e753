export { ImpactScreen as default } from '#/features/impact/staff/impact-screen';
