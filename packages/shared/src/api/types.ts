import type { Static, TSchema } from '@sinclair/typebox';
import type { ObjectSchema } from 'joi';
import type { contract } from './contract';

export type Contract = typeof contract;

/** A method and a path, such as `GET /programs/:id`. It is all that the app needs at run time. */
export type RouteKey = keyof Contract;
export type ReadKey = Extract<RouteKey, `GET ${string}`>;
export type ListKey = { [Key in ReadKey]: ResponseOf<Key> extends PageOf<unknown> ? Key : never }[ReadKey];

export type PreviewKey = {
  [Key in RouteKey]: Contract[Key] extends { previews: true } ? Key : never;
}[RouteKey];

export interface PageOf<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Key extends RouteKey> = Record<ParamNames<Key>, string>;
export type QueryOf<Key extends RouteKey> = Contract[Key] extends { query: ObjectSchema<infer Query> }
  ? Query
  : undefined;
export type BodyOf<Key extends RouteKey> = Contract[Key] extends { body: ObjectSchema<infer Body> }
  ? Body
  : undefined;
export type ResponseOf<Key extends RouteKey> = Contract[Key] extends {
  response: infer Response extends TSchema;
}
  ? Static<Response>
  : undefined;
export type ItemOf<Key extends RouteKey> = ResponseOf<Key> extends PageOf<infer Item> ? Item : never;

/** What a caller supplies. */
export type CallOf<Key extends RouteKey> = ([ParamNames<Key>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<Key> }) &
  (Contract[Key] extends { body: ObjectSchema } ? { body: BodyOf<Key> } : { body?: undefined }) & {
    query?: Partial<QueryOf<Key>>;
    /** The body of an upload. */
    file?: Blob | Uint8Array<ArrayBuffer>;
    idempotencyKey?: string;
  };

/** The call can be left out where the endpoint needs nothing. */
export type CallArguments<Key extends RouteKey> =
  object extends CallOf<Key> ? [call?: CallOf<Key>] : [call: CallOf<Key>];

/** The body of every error, as `application/problem+json`. */
export interface ProblemDetails {
  title: string;
  status: number;
  detail: string;
  /** A stable name for problems that the app reacts to, such as `stale`. */
  code?: string;
  /** A message for each field at fault. */
  fields?: Record<string, string>;
}
