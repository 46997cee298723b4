import * as z from 'zod';
import { text } from '../fields';
import { areaSchema } from './area';
import { isLive, synced } from './synced';

export const ruleSchema = synced.extend({
  text: text(120),
  active: z.boolean().default(true),
  archivedOverLimit: areaSchema.shape.archivedOverLimit,
});

export type Rule = z.output<typeof ruleSchema>;

export function isActiveRule(rule: Rule): boolean {
  return isLive(rule) && rule.active;
}
