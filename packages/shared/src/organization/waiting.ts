/** The console's counts stop here, so that its front page costs the same however much is waiting. */
export const mostCounted = 500;
