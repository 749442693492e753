import type { BulkResult } from '@finlit/shared/api/endpoint';
import { limits } from '@finlit/shared/limits';

/** Sends a bulk action on a selection of any size, in as many requests as the server's limit calls for. */
export async function sendInParts(
  rows: readonly { id: string }[],
  send: (ids: string[]) => Promise<BulkResult>,
): Promise<BulkResult> {
  const results: BulkResult['results'] = [];
  for (let start = 0; start < rows.length; start += limits.bulkItems)
    results.push(...(await send(rows.slice(start, start + limits.bulkItems).map(({ id }) => id))).results);
  return { results };
}
