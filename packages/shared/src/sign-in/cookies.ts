/**
 * Safari erases all that a page has stored after 7 days without a visit, but not cookies that a server has set.
 * These two come with the sign-in's own cookie. They hold no secret, and a page can read them.
 */
export const signInHints = {
  /** The browser holds a sign-in. Only the server removes this. */
  held: 'finlit_held',
  /** She has not signed out. The page removes this, which needs no connection. */
  wanted: 'finlit_wanted',
} as const;
