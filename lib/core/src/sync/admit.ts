import { wasOpenAt } from '../check-in-window';
import { MINUTE_MS, toStamp } from '../dates';
import type { AnyRecord, Kind } from '../entities';
import { isActiveArea, type Area } from '../entities/area';
import { isActiveRule, type Rule } from '../entities/rule';
import { isLive } from '../entities/synced';
import {
  activeLimit,
  FREE_LIMITS,
  isProWrite,
  readOnlyIds,
  type LimitedKind,
  type Membership,
} from '../tiers';
import { hasSameContent, mergeRecords } from './merge';
import { latestStamp } from './stamps';

const MAX_STAMP_LEAD_MS = 5 * MINUTE_MS;

export const REFUSAL_CODES = [
  'invalid',
  'stamp_ahead',
  'date_closed',
  'needs_pro',
  'over_limit',
] as const;

export interface Refusal {
  code: (typeof REFUSAL_CODES)[number];
  message: string;
  fields?: Record<string, string>;
}

export type Admission = { record: AnyRecord } | { refusal: Refusal };

export interface AdmissionContext {
  member: Membership;
  now: number;
  /** The user's records of this kind by id: at least the one written and, for a limited kind, the active ones. */
  stored: ReadonlyMap<string, AnyRecord>;
  /** A request can be told no; a device that syncs later can't ask its user. */
  overLimit: 'refuse' | 'archive';
}

function isLimitedKind(kind: Kind): kind is LimitedKind {
  return kind in FREE_LIMITS;
}

/** Whether an area or a rule counts against its limit. */
export function takesASlot(record: AnyRecord): boolean {
  return 'archived' in record
    ? isActiveArea(record)
    : 'archivedOverLimit' in record && isActiveRule(record);
}

function refuse(code: Refusal['code'], message: string): Admission {
  return { refusal: { code, message } };
}

function archivedOverLimit(record: Area | Rule): Area | Rule {
  // A later stamp, so that sending the same write again changes nothing.
  const mark = {
    archivedOverLimit: true,
    provisional: false,
    updatedAt: toStamp(Date.parse(record.updatedAt) + 1),
  };
  return 'archived' in record
    ? { ...record, ...mark, archived: true }
    : { ...record, ...mark, active: false };
}

function admitLimited(
  kind: LimitedKind,
  record: Area | Rule,
  pro: boolean,
  context: AdmissionContext,
): Admission {
  if (!takesASlot(record)) return { record };
  const active = [...context.stored.values()].filter(takesASlot);
  const before = active.find(({ id }) => id === record.id);
  const limit = activeLimit(kind, pro);
  if (before) {
    if (active.length <= limit || !readOnlyIds(kind, active, pro).has(record.id)) return { record };
    // Its age is what makes it read-only, so that can't change either.
    return hasSameContent(before, record)
      ? { record: { ...record, createdAt: before.createdAt } }
      : refuse('needs_pro', `Without Pro, only the ${limit} oldest active ${kind} can be edited`);
  }
  if (active.length < limit) return { record };
  if (context.overLimit === 'archive') return { record: archivedOverLimit(record) };
  return pro
    ? refuse('over_limit', `At most ${limit} ${kind} can be active`)
    : refuse('needs_pro', `More than ${limit} active ${kind} need Pro`);
}

/** The server's judgement of one valid write: the record that now stands, or why it is refused. */
export function admit(kind: Kind, incoming: AnyRecord, context: AdmissionContext): Admission {
  if (latestStamp(incoming) > context.now + MAX_STAMP_LEAD_MS) {
    return refuse(
      'stamp_ahead',
      'The write is stamped over 5 minutes in the future; check the clock',
    );
  }
  if (kind === 'checkIns' && !wasOpenAt(incoming.id, incoming.updatedAt)) {
    return refuse('date_closed', 'A check-in can be saved only for today or yesterday');
  }
  const before = context.stored.get(incoming.id);
  const record = before ? mergeRecords(before, incoming) : incoming;
  const pro = isProWrite(context.member, record.updatedAt, context.now);
  if (isLimitedKind(kind)) return admitLimited(kind, record as Area | Rule, pro, context);
  if (
    kind === 'affirmations' &&
    !pro &&
    isLive(record) &&
    !(before && isLive(before) && hasSameContent(before, record))
  ) {
    return refuse('needs_pro', 'Affirmations need Pro');
  }
  return { record };
}
