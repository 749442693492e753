import type { Database } from '../db/tables';
import type { Work } from '../db/transact';
import type { Upgrade } from '../db/upgrade';
import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import type { LetterWriter } from '../ports/letters';

export interface Person {
  id: string;
  email: string;
  clerkId: string | null;
}

/** What a feature adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** Writes the emails that the feature queues. */
  letters?: LetterWriter;
  /** They run before the server first answers, in the order of the features. */
  upgrades?: Upgrade[];
  /** Removes what the feature holds about a person, while her user row still exists and her programs are locked. */
  erasePerson?(work: Work, person: Person): Promise<void>;
  /** What the feature holds about her, for "Download my data". Each key becomes a section of the file. */
  exportPerson?(db: Database, person: Person): Promise<Record<string, unknown>>;
}
