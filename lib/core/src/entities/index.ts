import type * as z from 'zod';
import { toStamp } from '../dates';
import { parseInput, type Parsed } from '../problems';
import { overallScore } from '../score';
import { affirmationSchema } from './affirmation';
import { areaSchema, defaultAreaOf } from './area';
import { checkInSchema, replacedCheckInSchema } from './check-in';
import { goalSchema } from './goal';
import { profileSchema } from './profile';
import { ruleSchema } from './rule';
import { taskCompletionSchema, taskSchema } from './task';
import { triggerSchema } from './trigger';

type Sent = Record<string, unknown>;

interface Entity {
  schema: z.ZodObject;
  /** Its id starts with a date and its records grow by the day, so devices store them by month. */
  dated?: true;
  /** Values for fields that a sender may leave out because they follow from the others. */
  implied?: (sent: Sent) => Sent;
}

const dateIn = (value: unknown): string => (typeof value === 'string' ? value.slice(0, 10) : '');
const afterDateIn = (value: unknown): string => (typeof value === 'string' ? value.slice(11) : '');

/** Every personal entity, parents first. Storage, sync, routes and export are driven by this. */
const table = {
  profiles: { schema: profileSchema },
  areas: {
    schema: areaSchema,
    implied: (sent) => ({
      orderedAt: sent.updatedAt,
      isDefault: defaultAreaOf(sent.id) !== undefined,
    }),
  },
  rules: { schema: ruleSchema },
  triggers: { schema: triggerSchema },
  tasks: { schema: taskSchema, implied: (sent) => ({ startDate: dateIn(sent.updatedAt) }) },
  goals: { schema: goalSchema },
  affirmations: { schema: affirmationSchema },
  taskCompletions: {
    schema: taskCompletionSchema,
    dated: true,
    implied: (sent) => ({ date: dateIn(sent.id), taskId: afterDateIn(sent.id) }),
  },
  replacedCheckIns: {
    schema: replacedCheckInSchema,
    dated: true,
    implied: (sent) => ({ date: dateIn(sent.id), version: afterDateIn(sent.id), overallScore: 0 }),
  },
  checkIns: {
    schema: checkInSchema,
    dated: true,
    implied: (sent) => ({ date: sent.id, version: sent.updatedAt, overallScore: 0 }),
  },
} satisfies Record<string, Entity>;

export type Kind = keyof typeof table;
export type DatedKind = {
  [K in Kind]: (typeof table)[K] extends { dated: true } ? K : never;
}[Kind];
export type StandingKind = Exclude<Kind, DatedKind>;
export type RecordOf<K extends Kind> = z.output<(typeof table)[K]['schema']>;
export type AnyRecord = RecordOf<Kind>;

export const entities: Record<Kind, Entity> = table;
export const KINDS = Object.keys(table) as Kind[];

export function impliedFields(kind: Kind, sent: Sent): Sent {
  return { createdAt: sent.updatedAt, ...entities[kind].implied?.(sent) };
}

/** Validates a record and completes what follows from it. Device and server both pass through here. */
export function parseRecord<K extends Kind>(kind: K, sent: Sent): Parsed<RecordOf<K>> {
  const parseImplying = (source: Sent): Parsed<AnyRecord> =>
    parseInput(entities[kind].schema, {
      ...impliedFields(kind, source),
      ...sent,
    }) as Parsed<AnyRecord>;
  let parsed = parseImplying(sent);
  // A bad stamp is reported alone, without the fields that were left out and would follow from it.
  if (!parsed.ok && 'updatedAt' in parsed.fields)
    parsed = parseImplying({ ...sent, updatedAt: toStamp(0) });
  if (parsed.ok && 'scores' in parsed.value)
    parsed.value.overallScore = overallScore(parsed.value.scores);
  return parsed as Parsed<RecordOf<K>>;
}
