export { sharingColumns, toLink } from './links';
