import type { LocalDate } from './dates';
import type { Affirmation } from './entities/affirmation';
import { isLive, oldestFirst } from './entities/synced';

/** The one already shown today, else the one shown longest ago. One never shown goes first. */
export function affirmationFor(
  today: LocalDate,
  affirmations: readonly Affirmation[],
): Affirmation | undefined {
  const active = affirmations.filter((each) => isLive(each) && each.active).sort(oldestFirst);
  return (
    active.find(({ lastShown }) => lastShown === today) ??
    active.sort((a, b) => (a.lastShown ?? '').localeCompare(b.lastShown ?? ''))[0]
  );
}
