import type { BulkResult } from '@finlit/shared/api/endpoint';
import { limits } from '@finlit/shared/limits';

type Rows = readonly { id: string }[];

/** The ids of a selection of any size, in lots that the server takes in one request. */
export function idsInParts(rows: Rows): string[][] {
  const parts: string[][] = [];
  for (let start = 0; start < rows.length; start += limits.bulkItems)
    parts.push(rows.slice(start, start + limits.bulkItems).map(({ id }) => id));
  return parts;
}

/** Sends a bulk action lot by lot, and gathers the result for each row. */
export async function sendInParts(
  rows: Rows,
  send: (ids: string[]) => Promise<BulkResult>,
): Promise<BulkResult> {
  const results: BulkResult['results'] = [];
  for (const ids of idsInParts(rows)) results.push(...(await send(ids)).results);
  return { results };
}
