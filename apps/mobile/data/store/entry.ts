import {
  isSameRecord,
  latestStamp,
  parseRecord,
  toStamp,
  type AnyRecord,
  type Change,
  type Kind,
  type PushResult,
  type RecordOf,
  type Refusal,
  type StampField,
} from '@habit/core';

/** Differences this small are the network's delay, not a wrong clock. */
const CLOCK_TOLERANCE_MS = 2000;

type OwnStamp = StampField | 'createdAt';

/** Stamps made by a clock that has not been checked against the server's since. */
interface UncheckedStamps {
  fields: OwnStamp[];
  /** The correction that the clock had then. */
  offset: number;
  /** They must stay later than this: the version that was edited. */
  after: number;
}

export interface Unsent {
  /** The server's version as last seen, which a discarded write falls back to. */
  server: AnyRecord | null;
  unchecked?: UncheckedStamps;
  refusal?: Refusal;
}

/** A record with its sync state. They are stored in one value, so a crash can't part them. */
export interface Entry<R extends AnyRecord = AnyRecord> {
  record: R;
  revision: number;
  unsent?: Unsent;
}

export interface Clock {
  /** The device's time with the offset applied. */
  now: number;
  offset: number;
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

function stampOf(record: AnyRecord, field: OwnStamp): number {
  return Date.parse((record as Partial<Record<OwnStamp, string>>)[field] ?? '');
}

/** Moves unchecked stamps, all by the same amount, to where a right clock would have put them. */
export function withCheckedStamps(entry: Entry, clock: Clock): Entry {
  if (!entry.unsent?.unchecked) return entry;
  const { unchecked, ...unsent } = entry.unsent;
  const fields = unchecked.fields.filter((field) => !Number.isNaN(stampOf(entry.record, field)));
  const times = fields.map((field) => stampOf(entry.record, field));
  const drift = Math.min(clock.offset - unchecked.offset, clock.now - Math.max(...times));
  const shift = Math.max(drift, unchecked.after + 1 - Math.min(...times));
  if (Math.abs(shift) <= CLOCK_TOLERANCE_MS) return { ...entry, unsent };
  const moved = fields.map((field, index) => [field, toStamp(times[index]! + shift)]);
  return { ...entry, record: { ...entry.record, ...Object.fromEntries(moved) }, unsent };
}

export function edited(stored: Entry | undefined, edit: Edit, clock: Clock): Entry {
  const { kind, id, fields, stamp = ['updatedAt'], notAfter = Infinity } = edit;
  if (stored && fields?.provisional) return stored;
  const before =
    stored && stored.unsent?.unchecked?.offset !== clock.offset
      ? withCheckedStamps(stored, clock)
      : stored;
  const after = before ? latestStamp(before.record) : 0;
  const at = toStamp(Math.max(Math.min(clock.now, notAfter), after + 1));
  const parsed = parseRecord(kind, {
    ...before?.record,
    ...(stamp.includes('updatedAt') && { provisional: false }),
    ...(stamp.includes('restoredAt') && { deletedAt: null }),
    ...fields,
    ...Object.fromEntries(stamp.map((field) => [field, at])),
    id,
  });
  if (!parsed.ok) throw new InvalidRecordError(parsed.message);

  const earlier = before?.unsent?.unchecked;
  const own: OwnStamp[] = before ? stamp : [...stamp, 'createdAt', 'orderedAt'];
  const stamped = [...new Set([...(earlier?.fields ?? []), ...(clock.now > notAfter ? [] : own)])];
  return {
    record: parsed.value,
    revision: before?.revision ?? 0,
    unsent: {
      server: before?.unsent ? before.unsent.server : (before?.record ?? null),
      ...(stamped.length > 0 && {
        unchecked: { fields: stamped, offset: clock.offset, after: earlier?.after ?? after },
      }),
    },
  };
}

/** An unsent write is never overwritten here: it goes to the server, which merges. */
export function received(entry: Entry | undefined, { record, revision }: Change): Entry {
  if (entry && entry.revision >= revision) return entry;
  return entry?.unsent
    ? { ...entry, revision, unsent: { ...entry.unsent, server: record } }
    : { record, revision };
}

/** Gives up the unsent write for the server's version, if there is one. */
export function reverted(entry: Entry): Entry | undefined {
  if (!entry.unsent) return entry;
  return entry.unsent.server
    ? { record: entry.unsent.server, revision: entry.revision }
    : undefined;
}

/** The unsent mark clears only for the very version that was sent. */
export function answered(entry: Entry, sent: AnyRecord, result: PushResult): Entry | undefined {
  const unchanged = isSameRecord(entry.record, sent);
  if ('refusal' in result) {
    return unchanged && entry.unsent
      ? { ...entry, unsent: { ...entry.unsent, refusal: result.refusal } }
      : entry;
  }
  const informed = received(entry, result);
  return unchanged ? reverted(informed) : informed;
}

/** After a restore the server may lack any record, and its old revisions mean nothing. */
export function forgottenByServer(entry: Entry): Entry {
  return { record: entry.record, revision: 0, unsent: { ...entry.unsent, server: null } };
}
