import type * as z from 'zod';
import { optionalText, text } from '../fields';
import { synced } from './synced';

export const triggerSchema = synced.extend({
  name: text(40),
  response: optionalText(300).default(''),
});

export type Trigger = z.output<typeof triggerSchema>;
