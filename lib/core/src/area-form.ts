import * as z from 'zod';
import {
  areaSchema,
  DEFAULT_AREA_EMOJI,
  DEFAULT_TARGET,
  DEFAULT_WEIGHT,
  isSameName,
  target,
  typedWeight,
  WEIGHT_RANGE,
  type Area,
} from './entities/area';
import { parseDecimal } from './fields';
import { problem } from './problems';

const WEIGHT_STEP = 0.5;

export const areaFields = z.object({
  name: areaSchema.shape.name,
  emoji: areaSchema.shape.emoji.unwrap().overwrite((emoji) => emoji || DEFAULT_AREA_EMOJI),
  target,
  weight: typedWeight,
});

/** What the form holds: the weight is still text. */
export type TypedArea = z.input<typeof areaFields>;
export type AreaFields = z.output<typeof areaFields>;

export const NEW_AREA: AreaFields = {
  name: '',
  emoji: DEFAULT_AREA_EMOJI,
  target: DEFAULT_TARGET,
  weight: DEFAULT_WEIGHT,
};

export function asTyped({ name, emoji, target, weight }: AreaFields): TypedArea {
  return { name, emoji, target, weight: String(weight) };
}

/** What an edit changes, so that it leaves alone what has synced since the form opened. */
export function changedFields(before: AreaFields, after: AreaFields): Partial<AreaFields> {
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => before[name as keyof AreaFields] !== value),
  );
}

export function isNameTaken(name: string, others: readonly Pick<Area, 'name'>[]): boolean {
  return others.some((other) => isSameName(other.name, name));
}

/** The form of one area, given the other active ones. */
export function areaForm(others: readonly Pick<Area, 'name'>[]): z.ZodType<AreaFields, TypedArea> {
  return areaFields.extend({
    name: areaFields.shape.name.refine((name) => !isNameTaken(name, others), problem('nameTaken')),
  });
}

/** The next multiple of a half above or below what is typed, within the range. */
export function steppedWeight(typed: string, direction: 1 | -1): number {
  const steps = parseDecimal(typed) / WEIGHT_STEP;
  if (Number.isNaN(steps)) return DEFAULT_WEIGHT;
  const next = (direction === 1 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * WEIGHT_STEP;
  return Math.min(WEIGHT_RANGE.max, Math.max(WEIGHT_RANGE.min, next));
}

/** Undefined while what is typed isn't a weight. */
export function readWeight(typed: string): number | undefined {
  return typedWeight.safeParse(typed).data;
}
