import type { DayScore, Range, Span } from '@habit/core/analytics';

export interface ScoresProps {
  /** Every check-in up to today, oldest first. */
  history: DayScore[];
  range: Range;
  /** Holds at least one of them. */
  span: Span;
}
