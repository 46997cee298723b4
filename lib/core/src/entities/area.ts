import * as z from 'zod';
import { optionalText, parseDecimal, stamp, text, wholeNumber } from '../fields';
import { problem } from '../problems';
import { isLive, oldestFirst, synced } from './synced';

export const WEIGHT_RANGE = { min: 0.1, max: 5 } as const;
export const TOP_SCORE = 10;
export const DEFAULT_TARGET = 7;
export const DEFAULT_WEIGHT = 1;
export const DEFAULT_AREA_EMOJI = '⭐';

/** Fixed ids, so that onboarding twice, or on two devices, still gives six. */
export const DEFAULT_AREAS = [
  { key: 'sleep', id: '00000000-0000-4000-8000-000000000001', emoji: '😴' },
  { key: 'deepWork', id: '00000000-0000-4000-8000-000000000002', emoji: '🎯' },
  { key: 'nutrition', id: '00000000-0000-4000-8000-000000000003', emoji: '🥗' },
  { key: 'thinking', id: '00000000-0000-4000-8000-000000000004', emoji: '🧠' },
  { key: 'goalRecall', id: '00000000-0000-4000-8000-000000000005', emoji: '🧭' },
  { key: 'wealth', id: '00000000-0000-4000-8000-000000000006', emoji: '💰' },
] as const;

export type DefaultArea = (typeof DEFAULT_AREAS)[number];

export function defaultAreaOf(areaId: unknown): DefaultArea | undefined {
  return DEFAULT_AREAS.find((area) => area.id === areaId);
}

function isWeight(value: number): boolean {
  return (
    value >= WEIGHT_RANGE.min &&
    value <= WEIGHT_RANGE.max &&
    Math.round(value * 100) / 100 === value
  );
}

export const target = wholeNumber(1, TOP_SCORE);

export const weight = z
  .number()
  .refine(isWeight, problem('weight', WEIGHT_RANGE))
  .meta({ minimum: WEIGHT_RANGE.min, maximum: WEIGHT_RANGE.max });

/** A weight as typed into a form. */
export const typedWeight = z
  .string()
  .transform(parseDecimal)
  .refine(isWeight, problem('weight', WEIGHT_RANGE));

export const areaSchema = synced.extend({
  name: text(30),
  emoji: optionalText(1).default(DEFAULT_AREA_EMOJI),
  isDefault: z.boolean(),
  target,
  weight,
  order: wholeNumber(0, 1_000_000).default(0),
  orderedAt: stamp.describe('When `order` was set; it merges apart from the other fields'),
  archived: z.boolean().default(false),
  archivedOverLimit: z
    .boolean()
    .default(false)
    .describe('The server archived it: it arrived over the limit'),
});

export type Area = z.output<typeof areaSchema>;

export function isActiveArea(area: Area): boolean {
  return isLive(area) && !area.archived;
}

export function inAreaOrder(a: Area, b: Area): number {
  return a.order - b.order || oldestFirst(a, b);
}

export function isSameName(a: string, b: string): boolean {
  const fold = (name: string): string => name.normalize('NFC').trim().toLowerCase();
  return fold(a) === fold(b);
}
