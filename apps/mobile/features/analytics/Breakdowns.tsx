import type { Area, CheckIn, Trigger } from '@habit/core';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Loading } from '@/components/EmptyState';
import { Box } from '@/components/plain';
import { Inline, Stack } from '@/components/Stack';
import { scalable } from '@/constants/tokens';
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
      <Inline wrap gap="lg" style={styles.columns}>
        <Box style={styles.column}>
          {checkIns ? <AreasCard checkIns={checkIns} areas={areas} /> : <Loading />}
        </Box>
        <Stack gap="lg" style={styles.column}>
          <WeekdaysCard {...scores} />
          {checkIns && <TriggersCard checkIns={checkIns} triggers={triggers} />}
        </Stack>
      </Inline>
      <MonthsCard {...scores} />
    </>
  );
}

// Side by side where two fit, as on a tablet.
const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(300) },
});
