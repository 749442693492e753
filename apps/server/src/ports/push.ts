export interface PushMessage {
  /** A phone's token, or a browser's endpoint. */
  to: string;
  /** A browser's, to which the message is encrypted. */
  keys?: { p256dh: string; auth: string };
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
  /** Milliseconds, where a busy service said how long to stay away. */
  wait?: number;
}

/** The id is null where the service took the push and will give no receipt. */
export type PushTicket = { ticketId: string | null } | PushFault;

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

/** How a request reaches a browser's push host: `fetch`, or in tests a stand-in. */
export type WebPushTransport = (endpoint: URL, request: RequestInit) => Promise<Response>;
