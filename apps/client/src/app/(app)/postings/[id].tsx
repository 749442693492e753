export { PostingScreen as default } from '#/features/careers/posting-screen';
