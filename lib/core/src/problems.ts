import type * as z from 'zod';

/** What can be wrong with an input. The API answers in these words; the app translates them. */
export const problemTexts = {
  required: 'Fill this in',
  tooLong: 'Use at most {{max}} characters',
  tooMany: 'Use at most {{max}}',
  unreadable: 'Remove the control or broken characters',
  wholeRange: 'Use a whole number from {{min}} to {{max}}',
  weight: 'Use a number from {{min}} to {{max}}, with at most two decimals',
  email: 'Enter an e-mail address, like you@example.com',
  passwordLength: 'Use {{min}} to {{max}} characters',
  date: 'Use a real date, as YYYY-MM-DD',
  stamp: 'Use an ISO 8601 time with a zone',
  time: 'Use a time, as HH:mm',
  timezone: 'Use an IANA time zone, like Europe/Berlin',
  repeated: 'List each one only once',
  nothingScored: 'Score at least one area',
  idMismatch: 'The id does not match the record',
  nameTaken: 'You already have an area with this name',
  nameIsAddress: "Use a name that isn't an e-mail address",
  weekday: 'Choose at least one day',
} as const;

export interface Problem {
  key: keyof typeof problemTexts;
  values?: Record<string, number>;
}

/** Options for `refine` that name the problem instead of wording it. */
export function problem(key: Problem['key'], values?: Problem['values']): { params: Problem } {
  return { params: { key, values } };
}

/** A zod error map that words our problems with `word` and leaves the rest to zod. */
export function wordProblems(word: (problem: Problem) => string): z.core.$ZodErrorMap {
  return (issue) => {
    if (issue.code === 'custom') return word(issue.params as Problem);
    return issue.input === undefined ? word({ key: 'required' }) : undefined;
  };
}

const inEnglish = wordProblems(({ key, values }) =>
  problemTexts[key].replace(/{{(\w+)}}/g, (_, name: string) => String(values?.[name])),
);

const MAX_REPORTED_FIELDS = 20;

export type Parsed<Value> =
  { ok: true; value: Value } | { ok: false; message: string; fields: Record<string, string> };

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Parsed<z.output<Schema>> {
  const result = schema.safeParse(input, { error: inEnglish });
  if (result.success) return { ok: true, value: result.data };
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  return {
    ok: false,
    message: Object.entries(fields)
      .map(([name, why]) => `${name}: ${why}`)
      .join('; '),
    fields,
  };
}
