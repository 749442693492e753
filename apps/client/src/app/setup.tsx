export { FirstStaffScreen as default } from '#/features/sign-in/first-staff-screen';
