import {
  isSameRecord,
  latestStamp,
  mergeRecords,
  parseRecord,
  toStamp,
  type AnyRecord,
  type Kind,
  type PushResult,
  type RecordOf,
  type Refusal,
  type StampField,
} from '@habit/core';
import {
  DEVICE_STAMPS,
  withRightStamps,
  type Clock,
  type DeviceStamps,
  type UncheckedStamps,
} from './unchecked-stamps';

export interface Unsent {
  /** The server's version as last seen, which a discarded write falls back to. */
  server: AnyRecord | null;
  unchecked?: UncheckedStamps;
  refusal?: Refusal;
}

/** A record with its sync state. They are stored in one value, so a crash can't part them. */
export interface Entry<R extends AnyRecord = AnyRecord> {
  record: R;
  unsent?: Unsent;
}

export type Edit = {
  [K in Kind]: {
    kind: K;
    id: string;
    /** Laid over the stored record. */
    fields?: Partial<RecordOf<K>>;
    /** The fields to stamp; `updatedAt` unless told. A stamp on `deletedAt` deletes, one on `restoredAt` restores. */
    stamp?: StampField[];
    /** Caps the stamp, for a check-in whose date has closed. */
    notAfter?: number;
  };
}[Kind];

export class InvalidRecordError extends Error {}

export function edited(stored: Entry | undefined, edit: Edit, clock: Clock): Entry {
  const { kind, id, fields, stamp = ['updatedAt'], notAfter = Infinity } = edit;
  if (stored && fields?.provisional) return stored;
  const after = stored ? latestStamp(stored.record) : 0;
  const at = toStamp(Math.max(Math.min(clock.now, notAfter), after + 1));
  const parsed = parseRecord(kind, {
    ...stored?.record,
    ...(stamp.includes('updatedAt') && { provisional: false }),
    ...(stamp.includes('restoredAt') && { deletedAt: null }),
    // A provisional write gives way in its order too.
    ...(fields?.provisional && { orderedAt: toStamp(0) }),
    ...fields,
    ...Object.fromEntries(stamp.map((field) => [field, at])),
    id,
  });
  if (!parsed.ok) throw new InvalidRecordError(parsed.message);

  const earlier = stored?.unsent?.unchecked;
  const made = DEVICE_STAMPS.filter((field) => (parsed.value as DeviceStamps)[field] === at);
  const readings = Object.fromEntries(made.map((field) => [field, clock.now - clock.offset]));
  return {
    record: parsed.value,
    unsent: {
      server: stored?.unsent ? stored.unsent.server : (stored?.record ?? null),
      unchecked: {
        readings: { ...earlier?.readings, ...readings },
        after: earlier?.after ?? after,
        ...(clock.now > notAfter && { notAfter }),
      },
    },
  };
}

/** Happens once, before the first sending, so that sending again sends the same. */
export function withCheckedStamps(entry: Entry, clock: Clock): Entry {
  if (!entry.unsent?.unchecked) return entry;
  const { unchecked, ...unsent } = entry.unsent;
  return { record: withRightStamps(entry.record, unchecked, clock), unsent };
}

/** The server's versions only ever move on, so merging them makes a late answer harmless. */
function newest(known: AnyRecord | null | undefined, record: AnyRecord): AnyRecord {
  return known ? mergeRecords(known, record) : record;
}

/** An unsent write is never overwritten here: it goes to the server, which merges. */
export function received(entry: Entry | undefined, record: AnyRecord): Entry {
  if (entry?.unsent)
    return { ...entry, unsent: { ...entry.unsent, server: newest(entry.unsent.server, record) } };
  if (!entry || isSameRecord(mergeRecords(entry.record, record), record)) return { record };
  // The device knows something that this version lacks. Either the answer is late or the server lost it.
  return { record: entry.record, unsent: { server: record } };
}

/** The unsent mark clears only for the very version that was sent. */
export function answered(entry: Entry, sent: AnyRecord, result: PushResult): Entry {
  const unsent = isSameRecord(entry.record, sent) ? entry.unsent : undefined;
  if ('refusal' in result)
    return unsent ? { ...entry, unsent: { ...unsent, refusal: result.refusal } } : entry;
  return unsent ? { record: newest(unsent.server, result.record) } : received(entry, result.record);
}

/** After a restore the server may lack any record. */
export function forgottenByServer(entry: Entry): Entry {
  return { record: entry.record, unsent: { ...entry.unsent, server: null } };
}

/** Gives up a refused write for the server's version, if there is one. */
export function discarded(entry: Entry): Entry | undefined {
  if (!entry.unsent?.refusal) return entry;
  return entry.unsent.server ? { record: entry.unsent.server } : undefined;
}

/** Lets a refused write be sent again, with any stamp that lies in the future brought back first. */
export function retried(entry: Entry): Entry {
  if (!entry.unsent?.refusal) return entry;
  const { server } = entry.unsent;
  const after = server ? latestStamp(server) + 1 : 0;
  return { record: entry.record, unsent: { server, unchecked: { readings: {}, after } } };
}
