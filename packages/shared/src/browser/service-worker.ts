// What the web app and its service worker agree on.

/** Files kept for the signed-in person go in this cache, and nowhere else. A sign-out wipes it. */
export const savedFilesCache = 'saved-files';

/** In that cache: the id of the person who turned notifications on in this browser. */
export const pushOwnerAddress = '/push-owner';

/** In the address of a page that a tap opened: the notification's id. */
export const tappedParameter = 'notification';

/** What the service worker tells an open page. A page that can show items answers `roll-call`. */
export type PushNews = { push: 'roll-call' | 'arrived' } | { push: 'tapped'; data: Record<string, unknown> };
