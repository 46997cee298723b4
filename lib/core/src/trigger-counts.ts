import type { CheckIn } from './entities/check-in';

/** In how many of these check-ins each trigger was marked, by trigger id. */
export function countTriggers(
  checkIns: readonly Pick<CheckIn, 'triggerIds'>[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const triggerId of checkIns.flatMap((checkIn) => checkIn.triggerIds)) {
    counts.set(triggerId, (counts.get(triggerId) ?? 0) + 1);
  }
  return counts;
}
