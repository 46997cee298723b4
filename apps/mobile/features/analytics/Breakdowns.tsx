import type { Area, CheckIn, Trigger } from '@habit/core';
import { useDeferredValue, type ReactElement } from 'react';
import { Loading } from '@/components/EmptyState';
import { AreasCard } from './AreasCard';
import { MonthsCard } from './MonthsCard';
import type { ScoresProps } from './scores-props';
import { TriggersCard } from './TriggersCard';
import { WeekdaysCard } from './WeekdaysCard';

interface BreakdownsProps extends ScoresProps {
  /** Undefined until those of older months have been read. */
  checkIns: CheckIn[] | undefined;
  areas: ReadonlyMap<string, Area>;
  triggers: ReadonlyMap<string, Trigger>;
}

/** The cards under the score line. They follow a new range a moment later, so that the tap is answered first. */
export function Breakdowns(props: BreakdownsProps): ReactElement {
  const { checkIns, areas, triggers, ...scores } = useDeferredValue(props);
  return (
    <>
      {checkIns ? <AreasCard checkIns={checkIns} areas={areas} /> : <Loading />}
      <WeekdaysCard {...scores} />
      {checkIns && <TriggersCard checkIns={checkIns} triggers={triggers} />}
      <MonthsCard {...scores} />
    </>
  );
}
