import * as z from 'zod';
import { toStamp, type Stamp } from '../dates';
import { optionalText, stamp, text } from '../fields';
import { IMAGE_PATH } from '../images';
import { synced } from './synced';

export const GOAL_STATUSES = ['active', 'completed'] as const;

export const goalSchema = synced.extend({
  title: text(80),
  why: optionalText(500).default(''),
  imagePath: z
    .string()
    .regex(IMAGE_PATH, 'Use images/ and a lower-case UUID')
    .nullable()
    .default(null),
  pinned: z.boolean().default(false),
  status: z.enum(GOAL_STATUSES).default('active'),
  completedAt: stamp.nullable().default(null),
});

export type Goal = z.output<typeof goalSchema>;

export type GoalStatus = Goal['status'];

/** The fields that mark a goal complete at `now`, or make it active again. */
export function withStatus(status: GoalStatus, now: number): Pick<Goal, 'status' | 'completedAt'> {
  return { status, completedAt: status === 'completed' ? toStamp(now) : null };
}

/** A client of the API may complete a goal without saying when. */
export function completionStamp(goal: Goal): Stamp {
  return goal.completedAt ?? goal.updatedAt;
}

/** Active goals have the pinned ones first; completed ones, the latest. */
export function goalsWith(status: GoalStatus, goals: readonly Goal[]): Goal[] {
  return goals
    .filter((goal) => goal.status === status)
    .sort((a, b) =>
      status === 'active'
        ? Number(b.pinned) - Number(a.pinned)
        : Date.parse(completionStamp(b)) - Date.parse(completionStamp(a)),
    );
}
