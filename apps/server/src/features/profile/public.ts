export { alreadySetUp, saveFirstProfile } from './first-profile';
export { prepareEmailMove } from './move-email';
