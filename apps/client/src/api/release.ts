import { atom } from 'jotai';
import { version } from '../../../../package.json';

/** The release that this copy of the app was built from. */
export const thisRelease = version;

/** Set while the server refuses this release as too old. */
export const tooOldAtom = atom(false);
