export { PeopleScreen as default } from '#/features/people/staff/people-screen';
