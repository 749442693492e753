export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** Seconds for which it is worth delivering. */
  ttl: number;
}

export interface PushFault {
  /** `gone`: the device will never take another. `busy`: it may take this one later. */
  kind: 'gone' | 'busy' | 'refused';
  /** Safe to store and show. */
  reason: string;
}

export type PushTicket = { ticketId: string } | PushFault;

export const pushBatchSize = 100;

/** Each call throws where the whole request is worth trying again. */
export interface PushService {
  /** Takes up to `pushBatchSize` messages, and gives a ticket for each, in order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Null for a message that reached Apple or Google. A ticket with no receipt yet is left out. */
  receipts(ticketIds: string[]): Promise<Map<string, PushFault | null>>;
  /** Throws if the service cannot be reached or refuses our access token. */
  check(): Promise<void>;
}
