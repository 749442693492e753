/** One person's device, used as she would use it. The browser, the phone code and Detox each implement it. */
export interface Driver {
  /** Follows a link into the app. */
  open(path: string): Promise<void>;
  /** Presses the control with this label, or else the one that shows this text. */
  press(name: string): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Opens a picker and takes an option. */
  choose(label: string, option: string): Promise<void>;
  /** Sets a date (YYYY-MM-DD) or a time (HH:mm). */
  pick(label: string, value: string): Promise<void>;
  /** Waits until some text holds these words. */
  see(text: string): Promise<void>;
  /** Waits until none does. Check first that the screen has loaded. */
  notSee(text: string): Promise<void>;
  notSeeControl(name: string): Promise<void>;
  seeDisabled(name: string): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
}

/** What a journey can do to the server from outside the app. */
export interface Backstage {
  now(): Promise<number>;
  /** Moves the server's clock and runs the jobs that are due. */
  passTime(milliseconds: number): Promise<void>;
  codeFor(email: string): Promise<string>;
  /** The path of the link that the server prints while it has no staff. */
  setupPath(): Promise<string>;
}

export async function signIn(
  app: Driver,
  backstage: Pick<Backstage, 'codeFor'>,
  email: string,
): Promise<void> {
  await app.type('Email', email);
  await app.press('Send code');
  await app.see('Enter your code');
  await app.type('Code', await backstage.codeFor(email));
  await app.press('Sign in');
  await app.notSee('Enter your code');
}

export interface Scene {
  backstage: Backstage;
  /** A new, signed-out device. */
  device(): Promise<Driver>;
}
