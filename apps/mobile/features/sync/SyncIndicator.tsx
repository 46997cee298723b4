import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { colors } from '@/constants/tokens';
import { STATE_LOOKS, useSyncState } from './use-sync-state';

/** Shows nothing while a write is simply on its way, so that it doesn't blink at every tick. */
export function SyncIndicator(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { unsent, slow, failure } = useSyncState();
  if (slow) return <ActivityIndicator aria-label={t('states.syncing')} color={colors.text} />;
  if (unsent === 0 || failure === null) return null;
  return (
    <IconButton
      bare
      icon={STATE_LOOKS.unsent.icon}
      label={t('states.unsent')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
