import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { colors } from '@/constants/tokens';
import { STATE_LOOKS, useRefused, useSyncState } from './use-sync-state';

export function SyncRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { state } = useSyncState();
  const refused = useRefused().length;
  return (
    <Row
      icon={STATE_LOOKS[state].icon}
      title={t(`states.${state}`)}
      subtitle={refused > 0 ? t('refused.count', { count: refused }) : undefined}
      trailing={<Icon name="chevron-right" color={colors.textMuted} />}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
