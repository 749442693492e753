/** Text as it is compared in a search: lower case, without accents, and with single spaces. */
export function toSearchText(...parts: (string | null | undefined)[]): string {
  return parts
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
