export const importKinds = ['schools', 'people', 'postings'] as const;
export type ImportKind = (typeof importKinds)[number];
export const importKindNames: Record<ImportKind, string> = {
  schools: 'Schools',
  people: 'People',
  postings: 'Postings',
};

export const outcomes = ['created', 'updated', 'unchanged'] as const;
export type Outcome = (typeof outcomes)[number];

export const dateOrders = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** How many rows of each outcome a report lists. Problems are all listed. */
export const rowsShown = 100;

/** Each field's column, counted from 1, or 0 for none. */
export type Matching = Record<string, number>;

export function writeMatching(matching: Matching): string {
  return Object.entries(matching)
    .map(([field, column]) => `${field}:${column}`)
    .join(',');
}

export function readMatching(text = ''): Matching {
  const pairs = text
    .split(',')
    .filter(Boolean)
    .map((pair) => pair.split(':'));
  return Object.fromEntries(pairs.map(([field, column]) => [field, Number(column)]));
}
