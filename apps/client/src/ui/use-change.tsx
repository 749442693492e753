import type { Preview } from '@finlit/shared/api/preview';
import type { LooseCall } from '@finlit/shared/api/request';
import type { CallOf, PreviewKey, ResponseOf } from '@finlit/shared/api/types';
import { request } from '#/api/client';
import { useWrite } from '#/api/hooks';
import { ask, Declined, type Question } from './ask';
import { Consequences } from './consequences';

export interface ChangeQuestion extends Omit<Question, 'message'> {
  /** What she should know in any case. Without it, she is asked only if the change does more than it says. */
  message?: string;
}

/**
 * `useWrite` for a change that can touch other records or people: she sees what it will do, and is asked.
 * If she says no it throws `Declined`, which buttons and forms take quietly.
 */
export function useChange<Key extends PreviewKey>(
  key: Key,
): (call: CallOf<Key>, question: ChangeQuestion) => Promise<ResponseOf<Key>> {
  const write = useWrite(key) as unknown as (call: LooseCall) => Promise<ResponseOf<Key>>;
  const tryOut = request as (key: PreviewKey, call: LooseCall) => Promise<unknown>;
  return async (call, { message, ...question }) => {
    const values = call as LooseCall;
    const preview = (await tryOut(key, { ...values, query: { ...values.query, preview: true } })) as Preview;
    const isPlain = message === undefined && preview.consequences.length === 0;
    if (!isPlain && !(await ask({ ...question, message: <Consequences lead={message} preview={preview} /> })))
      throw new Declined();
    return write(values);
  };
}
