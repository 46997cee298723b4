import { spanOf, type Range, type Span } from '@habit/core/analytics';
import { useState } from 'react';
import { useIsPro } from '@/data/member';
import { useToday } from '@/data/today';
import { usePaywall } from '@/features/pro/use-paywall';

const THIS_WEEK: { range: Range; stepsBack: number } = { range: 'week', stepsBack: 0 };

export interface Period {
  range: Range;
  span: Span;
  /** Whether it ends today. */
  current: boolean;
  isLocked(range: Range): boolean;
  /** A locked range opens the Paywall instead. */
  choose(range: Range): void;
  stepBack(steps: 1 | -1): void;
}

/** The dates that Analytics shows. */
export function usePeriod(): Period {
  const pro = useIsPro();
  const today = useToday();
  const openPaywall = usePaywall();
  const [chosen, setChosen] = useState(THIS_WEEK);
  const isLocked = (range: Range): boolean => !pro && range !== 'week';
  const { range, stepsBack } = isLocked(chosen.range) ? THIS_WEEK : chosen;
  return {
    range,
    span: spanOf(range, today, stepsBack),
    current: stepsBack === 0,
    isLocked,
    choose: (next) => (isLocked(next) ? openPaywall() : setChosen({ range: next, stepsBack: 0 })),
    stepBack: (steps) => setChosen({ range, stepsBack: stepsBack + steps }),
  };
}
