import { lastDates, type LocalDate } from './dates';
import type { Area } from './entities/area';
import type { AreaScore, CheckIn } from './entities/check-in';

type Placed = Pick<Area, 'id' | 'order'>;

export const AREA_WEEK_DAYS = 7;

/** The fields that bring an archived area back. */
export const RESTORED = { archived: false, archivedOverLimit: false } as const;

export function orderAfter(areas: readonly Placed[]): number {
  return Math.max(-1, ...areas.map(({ order }) => order)) + 1;
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const next = [...items];
  next.splice(to, 0, ...next.splice(from, 1));
  return next;
}

/** The orders that must change for the areas to be listed as given. */
export function orderChanges(wanted: readonly Placed[]): Placed[] {
  return wanted.flatMap(({ id, order }, index) => (order === index ? [] : [{ id, order: index }]));
}

export interface AreaDay {
  date: LocalDate;
  /** With the target that the area had that day. Undefined is a gap, never a zero. */
  scored: AreaScore | undefined;
  reached: boolean;
}

/** An area's last seven dates, oldest first. */
export function areaWeek(
  areaId: string,
  checkIns: readonly Pick<CheckIn, 'date' | 'scores'>[],
  today: LocalDate,
): AreaDay[] {
  return lastDates(today, AREA_WEEK_DAYS).map((date) => {
    const scored = checkIns
      .find((checkIn) => checkIn.date === date)
      ?.scores.find((score) => score.areaId === areaId);
    return { date, scored, reached: scored !== undefined && scored.score >= scored.target };
  });
}
