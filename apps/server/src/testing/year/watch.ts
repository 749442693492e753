import { expect } from 'vitest';
import type { Dice } from './dice';
import type { Model } from './model/records';
import type { Site } from './site';
import { allViews } from './views/list';
import { refused, type View } from './views/view';

/** The director's tables that hold the whole state of seats, lines and attendance. */
const overviews = [
  'GET /enrollments',
  'GET /programs',
  'GET /programs past',
  'GET /attendance',
  'GET /reports/impact',
].map((name) => `Director: ${name}`);

/**
 * There are some 2,000 views, too many to read after each step. So it reads the overviews, every list that the
 * step should have changed, and a sample of the single records that it changed and of all that it left alone.
 */
export class Watch {
  private expectedBefore = new Map<string, string>();

  constructor(
    private readonly site: Site,
    private readonly model: Model,
    private readonly dice: Dice,
  ) {}

  async check(sampleSize: number): Promise<void> {
    const views = allViews(this.model);
    const expectedNow = new Map(views.map(({ name, expected }) => [name, JSON.stringify(expected)]));
    const hasChanged = ({ name }: View): boolean => expectedNow.get(name) !== this.expectedBefore.get(name);
    const lists = views.filter(({ call }) => !call.params);
    const records = views.filter(({ call }) => call.params);
    const chosen = new Set([
      ...lists.filter((list) => overviews.includes(list.name) || hasChanged(list)),
      ...this.sample(records.filter(hasChanged), 2 * sampleSize),
      ...this.sample(lists, sampleSize),
      ...this.sample(records, sampleSize),
    ]);
    this.expectedBefore = expectedNow;
    for (const view of chosen) await this.read(view);
  }

  /** One throw of the dice whatever the size, so that a seed lives the same year however closely it is watched. */
  private sample(views: View[], size: number): View[] {
    const offset = this.dice.between(0, 9999) / 10_000;
    const count = Math.min(size, views.length);
    return Array.from({ length: count }, (_, index) =>
      Math.floor(((index + offset) * views.length) / count),
    ).flatMap((position) => views[position] ?? []);
  }

  private async read({ name, by, key, call, expected, shows }: View): Promise<void> {
    const { status, body } = await this.site.send(by, key, call);
    if (status === 200) expect(shows(body as never), name).toEqual(expected);
    else
      expect([401, 403, 404].includes(status) ? refused : `${status}: ${body?.detail}`, name).toEqual(
        expected,
      );
  }
}
