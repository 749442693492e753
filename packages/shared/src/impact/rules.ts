/** No survey or demographic figure is about fewer people than this. */
export const smallestGroup = 10;

export function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}
