import type { Direction } from '@finlit/shared/learning/inputs';
import { forUpdate } from '../../db/dialect';
import type { Work } from '../../db/transact';
import { notFound } from '../../http/problem';
import { liveLessons } from './store';

export interface Placed {
  id: string;
  position: number;
}

/** Every change to the curriculum starts with this, so that two staff cannot interleave their changes. */
export function lockModules({ tx }: Work): Promise<(Placed & { starterKey: string | null })[]> {
  return forUpdate(
    tx,
    tx.selectFrom('modules').select(['id', 'position', 'starterKey']).orderBy('position').orderBy('id'),
  ).execute();
}

export function lessonsOf({ tx }: Work, moduleId: string): Promise<Placed[]> {
  return liveLessons(tx)
    .select(['id', 'position'])
    .where('moduleId', '=', moduleId)
    .orderBy('position')
    .orderBy('id')
    .execute();
}

export function positionAfter(siblings: Placed[]): number {
  return Math.max(0, ...siblings.map(({ position }) => position)) + 1;
}

/** Moves one row a step and numbers them all from 1. At either end, nothing moves. */
export async function moveAmong(
  { tx }: Work,
  thing: 'module' | 'lesson',
  siblings: Placed[],
  id: string,
  direction: Direction,
): Promise<void> {
  const from = siblings.findIndex((row) => row.id === id);
  if (from < 0) throw notFound(thing);
  const order = [...siblings];
  order.splice(Math.max(0, from + (direction === 'up' ? -1 : 1)), 0, ...order.splice(from, 1));
  for (const [index, row] of order.entries()) {
    if (row.position !== index + 1)
      await tx
        .updateTable(`${thing}s`)
        .set({ position: index + 1 })
        .where('id', '=', row.id)
        .execute();
  }
}
