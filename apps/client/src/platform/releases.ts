export interface Releases {
  /** Calls back once a newer release is ready to be used. */
  watch(onReady: () => void): void;
  restart(): void;
}

/** The app stores update the phone apps. */
export const releases: Releases = { watch: () => {}, restart: () => {} };
