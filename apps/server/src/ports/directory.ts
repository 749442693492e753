import type { Role } from '@finlit/shared/people/roles';

interface DirectoryEntry {
  /** Her primary address, if she has proved that it is hers. */
  email: string | null;
  role: unknown;
}

export interface DirectoryEvent {
  /** The same for each delivery of one event. */
  id: string;
  change: 'person-changed' | 'person-deleted' | 'sign-in-ended' | null;
  /** The id of the person or the sign-in. */
  subject: string;
}

/** The service understood a request about one person and said no, so asking again would not help. */
export class DirectoryRefusal extends Error {}

/** An outside service that signs people in and keeps a record of each. Every call throws if it cannot answer. */
export interface Directory {
  /** Null for a token that is not a current one of this service's. */
  verifyToken(token: string): Promise<{ personId: string; signInId: string } | null>;
  /** Null unless the service signed it, within the last few minutes. */
  verifyEvent(headers: Headers, body: Uint8Array<ArrayBuffer>): Promise<DirectoryEvent | null>;
  /** Null where there is no such person. */
  read(personId: string): Promise<DirectoryEntry | null>;
  /** Her sign-ins that have not ended. */
  listSignIns(
    personId: string,
  ): Promise<{ id: string; device: string | null; createdAt: number; lastUsedAt: number }[]>;
  setRole(personId: string, role: Role): Promise<void>;
  /** Makes it her only address. */
  setEmail(personId: string, email: string): Promise<void>;
  /** Removing a person who is already gone is not a fault. */
  remove(personId: string): Promise<void>;
  /** Throws if the service cannot be reached or refuses our key. */
  check(): Promise<void>;
}
