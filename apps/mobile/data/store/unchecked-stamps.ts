import { STAMP_FIELDS, toStamp, type AnyRecord, type Stamp } from '@habit/core';

export const DEVICE_STAMPS = [...STAMP_FIELDS, 'createdAt'] as const;

type DeviceStamp = (typeof DEVICE_STAMPS)[number];
export type DeviceStamps = Partial<Record<DeviceStamp, Stamp | null>>;

export interface Clock {
  /** The device's time with the offset applied. */
  now: number;
  offset: number;
}

/** Stamps made by a clock that has not been checked against the server's since. */
export interface UncheckedStamps {
  /** What the device's own clock read when each was made. */
  readings: Partial<Record<DeviceStamp, number>>;
  /** They must stay later than this: the version that was edited. */
  after: number;
  /** Set for a check-in that was saved after its date had closed. */
  notAfter?: number;
}

/** Puts each stamp where a right clock would have put it, and none in the future. */
export function withRightStamps(
  record: AnyRecord,
  { readings, after, notAfter = Infinity }: UncheckedStamps,
  { now, offset }: Clock,
): AnyRecord {
  const stamps: DeviceStamps = { ...record };
  for (const field of DEVICE_STAMPS) {
    const stamp = stamps[field];
    if (!stamp) continue;
    const reading = readings[field];
    stamps[field] = toStamp(
      reading === undefined
        ? Math.min(Date.parse(stamp), Math.max(now, after))
        : Math.max(Math.min(reading + offset, now, notAfter), after + 1),
    );
  }
  // A deletion stands only while it is later than the last restore.
  const { deletedAt, restoredAt } = stamps;
  if (deletedAt && restoredAt && deletedAt <= restoredAt)
    stamps.deletedAt = toStamp(Date.parse(restoredAt) + 1);
  return stamps as AnyRecord;
}
