import * as z from 'zod';
import { optionalText, stamp, text } from '../fields';
import { synced } from './synced';

export const GOAL_STATUSES = ['active', 'completed'] as const;

export const goalSchema = synced.extend({
  title: text(80),
  why: optionalText(500).default(''),
  imagePath: text(200).nullable().default(null),
  pinned: z.boolean().default(false),
  status: z.enum(GOAL_STATUSES).default('active'),
  completedAt: stamp.nullable().default(null),
});

export type Goal = z.output<typeof goalSchema>;
