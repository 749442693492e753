import type { Push } from './push';

/** A browser gets its notifications in the app and by email. */
export const push: Push = {
  permission: async () => 'unsupported',
  askPermission: async () => {},
  openSettings: async () => {},
  token: () => Promise.reject(new Error('A browser has no push token')),
  listen: () => () => {},
  dismissAll: async () => {},
};
