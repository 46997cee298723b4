import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { AccountSettings } from '@/features/account/AccountSettings';
import { SignOutButton } from '@/features/account/SignOutButton';
import { CommunitySettings } from '@/features/community/CommunitySettings';
import { SubscriptionSettings } from '@/features/pro/SubscriptionSettings';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { AboutSettings } from '@/features/settings/AboutSettings';
import { DataSettings } from '@/features/settings/DataSettings';
import { ProfileSettings } from '@/features/settings/ProfileSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Settings')}>
      <ProfileSettings />
      <AccountSettings />
      <ReminderSettings />
      <SubscriptionSettings />
      <CommunitySettings />
      <DataSettings />
      <AboutSettings />
      <SignOutButton />
    </Screen>
  );
}
