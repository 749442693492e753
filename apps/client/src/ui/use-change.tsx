import type { Preview } from '@finlit/shared/api/preview';
import type { CallOf, PreviewKey, ResponseOf } from '@finlit/shared/api/types';
import { request } from '#/api/client';
import { useWrite } from '#/api/hooks';
import { ask, Declined, type Question } from './ask';
import { Consequences } from './consequences';

export interface ChangeQuestion extends Omit<Question, 'message'> {
  /** What she should know in any case. Without it, she is asked only if the change does more than it says. */
  message?: string;
}

type Send<Key extends PreviewKey, Answer = ResponseOf<Key>> = (call: CallOf<Key>) => Promise<Answer>;

/**
 * `useWrite` for a change that can touch other records or people: she sees what it will do, and is asked.
 * If she says no it throws `Declined`, which buttons and forms take quietly.
 */
export function useChange<Key extends PreviewKey>(
  key: Key,
): (call: CallOf<Key>, question: ChangeQuestion) => Promise<ResponseOf<Key>> {
  const write = useWrite(key) as Send<Key>;
  const tryOut = request.bind(null, key) as unknown as Send<Key, Preview>;
  return async (call, { message, ...question }) => {
    const preview = await tryOut({ ...call, query: { ...call.query, preview: true } });
    const isPlain = message === undefined && preview.consequences.length === 0;
    if (!isPlain && !(await ask({ ...question, message: <Consequences lead={message} preview={preview} /> })))
      throw new Declined();
    return write(call);
  };
}
