import type { BulkResult } from '@finlit/shared/api/endpoint';

/** The outcome of deleting several records in one statement. `unnamed` stands for one that was not found. */
export function describeDeletions(
  ids: readonly string[],
  deleted: readonly { id: string; title: string }[],
  unnamed: string,
): BulkResult {
  const titles = new Map(deleted.map(({ id, title }) => [id, title]));
  return {
    results: ids.map((id) => ({
      id,
      name: titles.get(id) ?? unnamed,
      problem: titles.has(id) ? null : 'It was already deleted.',
    })),
  };
}
