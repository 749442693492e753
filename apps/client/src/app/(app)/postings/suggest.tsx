export { SuggestScreen as default } from '#/features/careers/suggest-screen';
