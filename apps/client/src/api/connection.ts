import { atom, useAtomValue } from 'jotai';

export const hasNetworkAtom = atom(true);
/** Whether the last request got an answer. A school's Wi-Fi can be connected and lead nowhere. */
export const serverAnsweredAtom = atom(true);

const offlineAtom = atom((get) => !get(hasNetworkAtom) || !get(serverAnsweredAtom));

export function useOffline(): boolean {
  return useAtomValue(offlineAtom);
}
