/** A browser's tabs share one sign-in, while each holds its own copy of what she has seen and typed. */
export interface OtherTabs {
  /** Someone has just signed in or out here. */
  tellOfSwitch(): void;
  /** Whether someone has signed in or out elsewhere since this tab last knew. */
  haveSwitched(): boolean;
  /** Also calls back in a tab that was frozen, or kept for the Back button, as soon as it wakes. */
  watchForSwitch(listener: () => void): void;
  /** Blanks this tab and loads the app afresh at Home. An unsaved form cannot hold it back. */
  discardThisTab(): void;
}

/** A phone has one copy of the app. */
export const otherTabs: OtherTabs = {
  tellOfSwitch: () => {},
  haveSwitched: () => false,
  watchForSwitch: () => {},
  discardThisTab: () => {},
};
