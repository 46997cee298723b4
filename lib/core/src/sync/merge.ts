import type { AnyRecord } from '../entities';
import type { Area } from '../entities/area';
import { replacedCheckInId, type CheckIn, type ReplacedCheckIn } from '../entities/check-in';

/** These merge one by one, so that changing one can't overwrite another device's edit. */
const OWN_RULE_FIELDS = new Set([
  'createdAt',
  'deletedAt',
  'restoredAt',
  'order',
  'orderedAt',
  'lastShown',
]);
const NOT_CONTENT = new Set([
  ...OWN_RULE_FIELDS,
  'updatedAt',
  'provisional',
  'version',
  'seenVersions',
]);

/** Equal values give equal text, whatever the order of their keys. */
function canonical(value: unknown, leaveOut?: ReadonlySet<string>): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map((item) => canonical(item)).join()}]`;
  const keys = Object.keys(value)
    .filter((key) => !leaveOut?.has(key))
    .sort();
  return `{${keys.map((key) => `${key}:${canonical((value as Record<string, unknown>)[key])}`).join()}}`;
}

export function isSameRecord(a: AnyRecord, b: AnyRecord): boolean {
  return a.updatedAt === b.updatedAt && canonical(a) === canonical(b);
}

/** Whether the two say the same, apart from stamps, order and deletion. */
export function hasSameContent(a: AnyRecord, b: AnyRecord): boolean {
  return canonical(a, NOT_CONTENT) === canonical(b, NOT_CONTENT);
}

function latest(a: string | null, b: string | null): string | null {
  return (a ?? '') > (b ?? '') ? a : b;
}

function isOrdered(record: AnyRecord): record is Area {
  return 'orderedAt' in record;
}

function beats(a: AnyRecord, b: AnyRecord): boolean {
  if (a.provisional !== b.provisional) return b.provisional;
  // A provisional write only fills a gap, so the first one stays.
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt !== a.provisional;
  return canonical(a, OWN_RULE_FIELDS) > canonical(b, OWN_RULE_FIELDS);
}

/** The record that stands after both writes. Their order and any repeats make no difference. */
export function mergeRecords<R extends AnyRecord>(a: R, b: R): R {
  const merged: AnyRecord = { ...(beats(a, b) ? a : b) };
  const deletedAt = latest(a.deletedAt, b.deletedAt);
  merged.createdAt = a.createdAt < b.createdAt ? a.createdAt : b.createdAt;
  merged.restoredAt = latest(a.restoredAt, b.restoredAt);
  merged.deletedAt = (deletedAt ?? '') > (merged.restoredAt ?? '') ? deletedAt : null;
  if (isOrdered(merged) && isOrdered(a) && isOrdered(b)) {
    const mover = (a.orderedAt === b.orderedAt ? a.order > b.order : a.orderedAt > b.orderedAt)
      ? a
      : b;
    merged.order = mover.order;
    merged.orderedAt = mover.orderedAt;
  }
  if ('lastShown' in merged && 'lastShown' in a && 'lastShown' in b) {
    merged.lastShown = latest(a.lastShown, b.lastShown);
  }
  return merged as R;
}

/** What to keep of a check-in that `standing` replaced, unless its writer had seen it. */
export function keepIfUnseen(lost: CheckIn, standing: CheckIn): ReplacedCheckIn | null {
  if (standing.seenVersions.includes(lost.version) || hasSameContent(lost, standing)) return null;
  const { seenVersions: _, ...answers } = lost;
  return { ...answers, id: replacedCheckInId(lost) };
}
