import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, Loading } from '@/components/EmptyState';
import { useMemberData } from '@/data/member-context';
import { useRecordsById } from '@/data/records';

/** In place of a screen that needs an active area. An account with no area at all is still being fetched. */
export function NoAreas(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { sync } = useMemberData();
  const failed = useStore(sync.status, ({ failure }) => failure !== null);
  const arrived = useRecordsById('areas').size > 0;
  if (arrived)
    return (
      <EmptyState
        icon="sliders"
        title={t('noAreas')}
        message={t('noAreasMessage')}
        action={{ label: t('chooseAreas'), onPress: () => navigation.navigate('Onboarding') }}
      />
    );
  if (!failed) return <Loading />;
  return (
    <EmptyState
      icon="cloud-off"
      title={t('common:offline')}
      message={t('firstSync')}
      action={{ label: t('common:tryAgain'), onPress: sync.syncNow }}
    />
  );
}
