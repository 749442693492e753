import { type Static, type TSchema, Type } from '@sinclair/typebox';
import type { ObjectSchema } from 'joi';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint {
  /** An imperative phrase. It titles the endpoint in OpenAPI and names the action in the audit log. */
  summary: string;
  query?: ObjectSchema;
  body?: ObjectSchema;
  /** The request's body is a file of this media type, not JSON. */
  upload?: string;
  /** Fields that are not declared here never leave the server. With no response, the answer is 204. */
  response?: TSchema;
  /** The answer is a file of this media type, not JSON. */
  download?: string;
  creates?: true;
  /** With `?preview=true`, staff get a `Preview` of the change, and nothing is saved. */
  previews?: true;
}

export type Endpoints = Record<`${Method} /${string}`, Endpoint>;

export const Text = Type.String();
export const Id = Type.String();
export const Count = Type.Integer();
export const Flag = Type.Boolean();
export const Instant = Type.String({ description: 'An ISO 8601 instant in UTC' });
export const Day = Type.String({ description: 'A calendar day, as YYYY-MM-DD' });

/** A list of types serializes directly, whereas a union would be validated branch by branch. */
export function Nullable<Schema extends TSchema>(schema: Schema) {
  const values = schema.enum ? { enum: [...schema.enum, null] } : {};
  return Type.Unsafe<Static<Schema> | null>({ ...schema, ...values, type: [schema.type, 'null'] });
}

export function OneOf<const Value extends string>(values: readonly Value[]) {
  return Type.Unsafe<Value>({ type: 'string', enum: [...values] });
}

export function Page<Item extends TSchema>(item: Item) {
  return Type.Object({ items: Type.Array(item), nextCursor: Nullable(Text) });
}

/** The outcome of a bulk action, row by row. `problem` is null where it worked. */
export const BulkResult = Type.Object({
  results: Type.Array(Type.Object({ id: Id, name: Text, problem: Nullable(Text) })),
});
export type BulkResult = Static<typeof BulkResult>;
