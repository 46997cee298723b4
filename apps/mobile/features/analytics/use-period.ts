import { spanOf, type Range, type Span } from '@habit/core/analytics';
import { useState } from 'react';
import { useIsPro } from '@/data/member';
import { useToday } from '@/data/today';
import { usePaywall } from '@/features/pro/use-paywall';

interface Choice {
  range: Range;
  stepsBack: number;
  /** A locked range that was tapped since. It shows once Pro is bought. */
  wanted?: Range;
}

const THIS_WEEK: Choice = { range: 'week', stepsBack: 0 };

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
  const latest = pro && chosen.wanted ? { range: chosen.wanted, stepsBack: 0 } : chosen;
  const { range, stepsBack } = isLocked(latest.range) ? THIS_WEEK : latest;

  function choose(next: Range): void {
    if (!isLocked(next)) return setChosen({ range: next, stepsBack: 0 });
    setChosen({ range, stepsBack, wanted: next });
    openPaywall();
  }

  return {
    range,
    span: spanOf(range, today, stepsBack),
    current: stepsBack === 0,
    isLocked,
    choose,
    stepBack: (steps) => setChosen({ range, stepsBack: stepsBack + steps }),
  };
}
