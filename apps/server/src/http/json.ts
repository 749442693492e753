import { limits } from '@finlit/shared/limits';
import { formatCount } from '@finlit/shared/text/counts';
import parse from 'secure-json-parse';
import { Problem, unreadableRequest } from './problem';

const [quote, backslash, comma, openList, closeList, openObject, closeObject] = Buffer.from('"\\,[]{}');

const refusal = (detail: string): Problem => new Problem(400, detail, { code: 'bad-input' });

/** The schema reports every fault and compares every pair in a list, which a megabyte of tiny values would make last minutes. */
export function tooManyValues(): Problem {
  return refusal(`A request can hold at most ${formatCount(limits.jsonValues)} values.`);
}

/** Looks at the bytes, since parsing a megabyte of keys would itself hold the thread for a tenth of a second. */
function refuseExcess(bytes: Buffer): void {
  let [values, depth] = [0, 0];
  let isFirstInside = false;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at] ?? 0;
    if (byte <= 32) continue;
    const opens = byte === openList || byte === openObject;
    const closes = byte === closeList || byte === closeObject;
    if (byte === comma || (isFirstInside && !closes)) values++;
    isFirstInside = opens;
    depth += Number(opens) - Number(closes);
    if (values > limits.jsonValues) throw tooManyValues();
    if (depth > limits.jsonDepth)
      throw refusal(`A request can nest at most ${limits.jsonDepth} levels deep.`);
    if (byte === quote)
      for (at++; at < bytes.length && bytes[at] !== quote; at++) if (bytes[at] === backslash) at++;
  }
}

export function readJson(bytes: Buffer): unknown {
  // Many HTTP clients name a JSON body on every request, even an empty DELETE.
  if (bytes.length === 0) return undefined;
  refuseExcess(bytes);
  try {
    return parse(bytes);
  } catch {
    throw unreadableRequest(400);
  }
}
