import type { ReactElement } from 'react';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { useActiveAreas } from '@/data/records';
import { useToday } from '@/data/today';
import { AdBanner } from '@/device/AdBanner';
import { AccountNotices } from '@/features/account/AccountNotices';
import { DailyAffirmation } from '@/features/affirmations/DailyAffirmation';
import { PinnedGoals } from '@/features/goals/PinnedGoals';
import { CheckInButton } from '@/features/home/CheckInButton';
import { CheckInNotices } from '@/features/home/CheckInNotices';
import { FocusHint } from '@/features/home/FocusHint';
import { HomeStats } from '@/features/home/HomeStats';
import { LastSevenDays } from '@/features/home/LastSevenDays';
import { NoAreas } from '@/features/home/NoAreas';
import { ScoreHero } from '@/features/home/ScoreHero';
import { TodaysTasks } from '@/features/home/TodaysTasks';
import { usePaywall } from '@/features/pro/use-paywall';
import { SyncIndicator } from '@/features/sync/SyncIndicator';
import { SyncNotices } from '@/features/sync/SyncNotices';
import { dateText } from '@/locales/format';
import { DailyRehearsal } from '../DailyRehearsal';

export function HomeScreen(): ReactElement {
  const today = useToday();
  const hasAreas = useActiveAreas().length > 0;
  const openPaywall = usePaywall();
  return (
    <Screen wash leading="menu" title={dateText(today, 'long')} trailing={<SyncIndicator />}>
      {hasAreas ? (
        <>
          <ScoreHero />
          <Stack>
            <CheckInButton />
            <CheckInNotices />
            <SyncNotices />
            <AccountNotices />
          </Stack>
          <Stack>
            <HomeStats />
            <LastSevenDays />
            <FocusHint />
          </Stack>
          <DailyAffirmation />
          <AfterFirstPaint>
            <TodaysTasks />
            <PinnedGoals />
            <AdBanner onRemove={openPaywall} />
            <DailyRehearsal />
          </AfterFirstPaint>
        </>
      ) : (
        <>
          <SyncNotices />
          <AccountNotices />
          <NoAreas />
        </>
      )}
    </Screen>
  );
}
