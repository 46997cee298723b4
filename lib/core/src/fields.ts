import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { toStamp } from './dates';
import { problem } from './problems';

// The longest emoji has 15 code units; this bounds text made of endless combining marks.
const MAX_UNITS_PER_CHARACTER = 16;
// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** The length that a person sees: a flag or a family emoji is one. */
export function visibleLength(value: string): number {
  return countGraphemes(value);
}

function fits(value: string, max: number): boolean {
  return (
    value.length <= max ||
    (value.length <= max * MAX_UNITS_PER_CHARACTER && visibleLength(value) <= max)
  );
}

export function optionalText(max: number): z.ZodString {
  return z
    .string()
    .overwrite((value) => value.replace(/\r\n?/g, '\n').trim())
    .refine((value) => fits(value, max), problem('tooLong', { max }))
    .refine((value) => !UNSTORABLE.test(value), problem('unreadable'))
    .describe(`At most ${max} characters as a person counts them`);
}

export function text(max: number): z.ZodString {
  return optionalText(max).refine((value) => value !== '', problem('required'));
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  return z
    .number()
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      problem('wholeRange', { min, max }),
    )
    .meta({ type: 'integer', minimum: min, maximum: max });
}

/** A list that is refused for its length before any item is read. */
export function listOf<Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess<z.input<Item>[], z.ZodArray<Item>, z.input<Item>[]>(
    (items, context) => {
      if (Array.isArray(items) && items.length > max) {
        context.addIssue({ code: 'custom', ...problem('tooMany', { max }) });
      }
      return items;
    },
    z.array(item).meta({ maxItems: max }),
  );
}

export function hasNoRepeats(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** Reads `1,5` and `1.5` alike. Anything that isn't a plain decimal is NaN. */
export function parseDecimal(typed: string): number {
  const plain = typed.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

function inLivingMemory(value: string): boolean {
  return value >= '1970' && value < '2200';
}

const isoDate = z.iso.date();
const isoStamp = z.iso.datetime({ offset: true });

export const id = z.guid().toLowerCase();

export const localDate = z
  .string()
  .refine((value) => isoDate.safeParse(value).success && inLivingMemory(value), problem('date'))
  .meta({ format: 'date' });

/** Judged in UTC, as it is stored, so that whatever is taken passes again when it is edited. */
export const stamp = z
  .string()
  .overwrite((value) => (isoStamp.safeParse(value).success ? toStamp(Date.parse(value)) : ''))
  .refine(inLivingMemory, { ...problem('stamp'), abort: true })
  .meta({ format: 'date-time' });

export const clockTime = z
  .string()
  .refine((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value), problem('time'));
