import * as z from 'zod';
import { id, stamp } from '../fields';

/** The fields by which every personal record is synced. */
export const synced = z.object({
  id,
  updatedAt: stamp,
  createdAt: stamp,
  deletedAt: stamp.nullable().default(null),
  restoredAt: stamp.nullable().default(null).describe('Undoes any earlier deletion'),
  provisional: z.boolean().default(false).describe('Stands only where no deliberate write does'),
});

export type Synced = z.output<typeof synced>;

export function isLive(record: Synced): boolean {
  return record.deletedAt === null;
}

export function oldestFirst(a: Synced, b: Synced): number {
  return a.createdAt + a.id < b.createdAt + b.id ? -1 : 1;
}
