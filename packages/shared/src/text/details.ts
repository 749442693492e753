/** "Room 204 · Cohort 1", leaving out the parts that are missing. */
export function joinDetails(...parts: (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
