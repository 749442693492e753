import { getDefaultStore } from 'jotai';
import { sessionAtom } from '#/api/session';

/** Under `npm run dev`, fetches what is on screen again when the server restarts. */
export function followDevServer(): void {
  const refresh = (): unknown => getDefaultStore().get(sessionAtom)?.queryClient.invalidateQueries();
  let restarts: EventSource | undefined;

  // A browser allows six connections to a host, so a hidden tab gives its own up.
  function listenWhileShown(): void {
    restarts?.close();
    if (document.hidden) return;
    restarts = new EventSource('/_dev/restarts');
    restarts.onmessage = refresh;
  }
  listenWhileShown();
  document.addEventListener('visibilitychange', listenWhileShown);
}
