import type { DateOrder } from '@finlit/shared/imports/names';
import { addDays, isDay } from '@finlit/shared/time/days';
import { quote, RowProblem } from './values';

const months = 'january february march april may june july august september october november december'.split(
  ' ',
);
const weekday = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const timeOfDay = /(,? |(?<=\d)t)\d{1,2}:\d\d.*$/;
const excelEpoch = '1899-12-30';

function toParts(value: string): string[] {
  const date = value
    .toLowerCase()
    .replace(weekday, '')
    .replace(timeOfDay, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b| of /g, ' ');
  return date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+|\p{L}+/gu) ?? [];
}

function toDay(year = '', month = '', date = ''): string | undefined {
  const day = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : undefined;
}

/** The day that the text means under each order. They are the same where it can be read only one way. */
function readings(value: string): Record<DateOrder, string | undefined> {
  const only = (day: string | undefined): Record<DateOrder, string | undefined> => ({
    'month-first': day,
    'day-first': day,
  });
  if (/^[3-6]\d{4}(\.0+)?$/.test(value)) return only(addDays(excelEpoch, Number(value)));
  const parts = toParts(value);
  if (parts.length !== 3) return only(undefined);

  const word = parts.find((part) => /\D/.test(part));
  if (word) {
    const month = word.length < 3 ? 0 : months.findIndex((name) => name.startsWith(word)) + 1;
    const [one, other] = parts.filter((part) => part !== word);
    return only(one?.length === 4 ? toDay(one, String(month), other) : toDay(other, String(month), one));
  }
  const [first, second, third] = parts;
  if (first?.length === 4) return only(toDay(first, second, third));
  return { 'month-first': toDay(third, first, second), 'day-first': toDay(third, second, first) };
}

/** A date such as 25/03/2027 shows the order of its whole column, unless another shows the opposite. */
export function findDateOrder(values: (string | undefined)[]): DateOrder | undefined {
  const shown = new Set<DateOrder>();
  for (const value of values) {
    const { 'month-first': monthFirst, 'day-first': dayFirst } = readings(value ?? '');
    if (Boolean(monthFirst) !== Boolean(dayFirst)) shown.add(monthFirst ? 'month-first' : 'day-first');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

export function readDay(label: string, value: string, order: DateOrder | undefined): string {
  const days = readings(value);
  const [day, otherDay] = order ? [days[order]] : [...new Set(Object.values(days).filter(Boolean))];
  if (otherDay)
    throw new RowProblem(
      `${label} ${quote(value)} is ambiguous: the month or the day could be first. Choose the date order, or write it like 2027-03-15.`,
    );
  if (!day)
    throw new RowProblem(
      `${label} ${quote(value)} is not a ${order ? `${order} ` : ''}date with a year. Write it like 2027-03-15.`,
    );
  return day;
}
