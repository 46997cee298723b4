import * as z from 'zod';
import { localDate, text } from '../fields';
import { synced } from './synced';

export const affirmationSchema = synced.extend({
  text: text(200),
  active: z.boolean().default(true),
  lastShown: localDate
    .nullable()
    .default(null)
    .describe('The latest date stands, whatever `updatedAt` is'),
});

export type Affirmation = z.output<typeof affirmationSchema>;
