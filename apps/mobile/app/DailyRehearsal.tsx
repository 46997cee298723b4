import type { ReactElement } from 'react';
import { Rehearsal } from '@/components/Rehearsal';
import { useToday } from '@/data/today';
import { CheckInForm } from '@/features/check-in/CheckInForm';
import { DateSwitch } from '@/features/check-in/DateSwitch';
import { HistoryScreen } from './screens/HistoryScreen';

const ignore = (): void => undefined;

function Screens(): ReactElement {
  const today = useToday();
  return (
    <>
      <CheckInForm
        date={today}
        today={today}
        dateSwitch={<DateSwitch date={today} onChange={ignore} />}
        onSaved={ignore}
        onCancelled={ignore}
      />
      <HistoryScreen />
    </>
  );
}

/** Readies the screens that Home leads to every day. */
export function DailyRehearsal(): ReactElement {
  return (
    <Rehearsal>
      <Screens />
    </Rehearsal>
  );
}
