import { contract } from '@finlit/shared/api/contract';
import type { Endpoint } from '@finlit/shared/api/endpoint';
import type { Preview } from '@finlit/shared/api/preview';
import type { LooseCall } from '@finlit/shared/api/request';
import type { CallOf, ResponseOf, RouteKey } from '@finlit/shared/api/types';
import type { Dice } from './dice';
import type { Model, Named, Person, School } from './model/records';
import type { Site } from './site';

/** Some staff member. One whose reach lacks any of these schools must be refused. Null is for what has no school. */
interface StaffFor {
  schools: (School | null)[];
}

export function staffFor(...schools: (School | null)[]): StaffFor {
  return { schools };
}

interface Plan<Answer> {
  by: Person | StaffFor | 'A guardian';
  /** The rest of a sentence that begins with who does it. */
  says: string;
  /** True unless given. A step that is refused must change nothing. */
  allowed?: boolean;
  /** Makes the same change to the model. Freed seats are offered afterwards. */
  apply(answer: Answer, site: Site): unknown;
  /** For a route whose preview is its usual answer: the query that asks for it, and what of the two must agree. */
  ownPreview?: { query: object; predicts(answer: Answer): Pick<Preview, 'peopleTold'> };
}

export interface Step extends Plan<never> {
  key: RouteKey;
  call: LooseCall;
  previews: boolean;
}

export function step<Key extends RouteKey>(key: Key, plan: Plan<ResponseOf<Key>> & CallOf<Key>): Step {
  const { params, query, body, file } = plan as LooseCall;
  const endpoint: Endpoint = contract[key];
  return { ...plan, key, call: { params, query, body, file }, previews: endpoint.previews === true };
}

export interface Action {
  /** How many cards it has in the deck, which lasts about a term. */
  times: number;
  /** It may move `model.now` forward first. If only time passes, it gives no step. */
  plan(model: Model, dice: Dice): Step | undefined;
}

export type Actions = Record<string, Action>;

export const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);
export const namesOf = (records: Named[]): string[] => records.map(({ name }) => name);
