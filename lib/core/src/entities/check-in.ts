import * as z from 'zod';
import { hasNoRepeats, id, listOf, localDate, optionalText, wholeNumber } from '../fields';
import { problem } from '../problems';
import { target, TOP_SCORE, weight } from './area';
import { synced } from './synced';

export const MAX_NOTES = 20;
const MAX_NOTE_LENGTH = 280;
export const MAX_SEEN_VERSIONS = 50;
// Room for Pro's ceilings plus what was removed since the day's first save.
const MAX_LIST_ITEMS = 1000;

/** Wins or mistakes. */
export const notes = listOf(optionalText(MAX_NOTE_LENGTH), MAX_LIST_ITEMS)
  .overwrite((lines) => lines.filter((line) => line !== ''))
  .refine((lines) => lines.length <= MAX_NOTES, problem('tooMany', { max: MAX_NOTES }));

const areaScore = z.object({
  areaId: id,
  score: wholeNumber(0, TOP_SCORE),
  target,
  weight,
  counted: z.boolean().default(true).describe('False for an area removed after it was scored'),
});

const ruleResult = z.object({ ruleId: id, kept: z.boolean() });

const version = z.string().regex(/^[\w:.+-]{1,40}$/);

const answers = synced.extend({
  id: z.string(),
  date: localDate,
  mood: wholeNumber(1, 5),
  wins: notes.default([]),
  mistakes: notes.default([]),
  triggerIds: listOf(id, MAX_LIST_ITEMS)
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
  scores: listOf(areaScore, MAX_LIST_ITEMS)
    .refine((scores) => scores.some((score) => score.counted), problem('nothingScored'))
    .refine((scores) => hasNoRepeats(scores.map((score) => score.areaId)), problem('repeated')),
  rules: listOf(ruleResult, MAX_LIST_ITEMS)
    .refine((results) => hasNoRepeats(results.map((result) => result.ruleId)), problem('repeated'))
    .default([]),
  overallScore: z
    .number()
    .catch(0)
    .describe('Computed from `scores`; a value that is sent is ignored'),
  version: version.describe('Names this save'),
});

const idMismatch = { ...problem('idMismatch'), path: ['id'] };

export const checkInSchema = answers
  .extend({
    seenVersions: listOf(version, MAX_SEEN_VERSIONS)
      .default([])
      .describe('The earlier saves that its writer had seen'),
  })
  .refine((checkIn) => checkIn.id === checkIn.date, idMismatch);

export function replacedCheckInId(checkIn: { date: string; version: string }): string {
  return `${checkIn.date}_${checkIn.version}`;
}

/** A check-in that lost to one whose writer had not seen it. */
export const replacedCheckInSchema = answers.refine(
  (kept) => kept.id === replacedCheckInId(kept),
  idMismatch,
);

export type AreaScore = z.output<typeof areaScore>;
export type RuleResult = z.output<typeof ruleResult>;
export type CheckIn = z.output<typeof checkInSchema>;
export type ReplacedCheckIn = z.output<typeof replacedCheckInSchema>;
