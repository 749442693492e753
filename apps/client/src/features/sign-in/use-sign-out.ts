import { endSession } from '#/api/session';

export function useSignOut(): () => Promise<void> {
  return () => endSession({ byChoice: true });
}
