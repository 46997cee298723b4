import type { Stamp } from '../dates';
import type { AnyRecord } from '../entities';

/** The fields by which writes are ordered. */
export const STAMP_FIELDS = ['updatedAt', 'deletedAt', 'restoredAt', 'orderedAt'] as const;

export type StampField = (typeof STAMP_FIELDS)[number];
export type Stamps = Partial<Record<StampField, Stamp | null>>;

export function latestStamp(record: AnyRecord): number {
  const stamps: Stamps = record;
  return Math.max(...STAMP_FIELDS.map((field) => (stamps[field] ? Date.parse(stamps[field]) : 0)));
}
