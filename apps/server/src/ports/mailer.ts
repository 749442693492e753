export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text, so that people's words can never become markup. */
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Throws if the mail server cannot be reached or refuses our sign-in. */
  check(): Promise<void>;
}

/** The mail server works, and would not take mail for this address: for now, or for good. */
export class MailRefusal extends Error {
  constructor(
    message: string,
    readonly isFinal: boolean,
  ) {
    super(message);
  }
}
