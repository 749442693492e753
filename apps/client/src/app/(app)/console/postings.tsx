export { PostingsScreen as default } from '#/features/careers/staff/postings-screen';
