import type { Affirmation } from '@habit/core';
import { affirmationFor } from '@habit/core/daily-affirmation';
import { useEffect } from 'react';
import { useIsPro } from '@/data/member';
import { useMemberData } from '@/data/member-context';
import { useRecords } from '@/data/records';
import { liveRecords } from '@/data/store/selectors';
import { useToday } from '@/data/today';

/** Today's affirmation, for a Pro member. It is recorded as shown, so that it stays all day. */
export function useDailyAffirmation(): Affirmation | undefined {
  const { store, sync } = useMemberData();
  const today = useToday();
  const affirmations = useRecords('affirmations');
  const shown = useIsPro() ? affirmationFor(today, affirmations) : undefined;
  const unrecorded = shown !== undefined && (shown.lastShown ?? '') < today;

  useEffect(() => {
    if (!unrecorded) return;
    let wanted = true;
    async function record(): Promise<void> {
      // Another device may have chosen already, or know of turns that this one has missed.
      await sync.syncNow();
      const chosen = affirmationFor(today, liveRecords(store.state.getState(), 'affirmations'));
      if (!wanted || !chosen || (chosen.lastShown ?? '') >= today) return;
      await store.write({
        kind: 'affirmations',
        id: chosen.id,
        fields: { lastShown: today },
        stamp: [],
      });
    }
    record().catch((error: unknown) => console.warn('The affirmation was not recorded', error));
    return () => void (wanted = false);
  }, [unrecorded, today, store, sync]);

  return shown;
}
