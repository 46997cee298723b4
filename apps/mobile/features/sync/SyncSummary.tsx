import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';
import { isUnreachable, refusalOf } from '@/data/api-errors';
import { useMemberData } from '@/data/member-context';
import { STATE_LOOKS, useSyncState } from './use-sync-state';

function causeOf(failure: unknown): 'unreachable' | 'server' | 'disk' {
  if (isUnreachable(failure)) return 'unreachable';
  return refusalOf(failure) ? 'server' : 'disk';
}

export function SyncSummary(): ReactElement {
  const { t } = useTranslation('sync');
  const { sync } = useMemberData();
  const running = useStore(sync.status, (status) => status.running);
  const { state, unsent, failure } = useSyncState();
  const { icon, color } = STATE_LOOKS[state];
  const details = {
    synced: t('allSent'),
    syncing: t('allSent'),
    unsent: t('unsent', { count: unsent }),
    notSynced: t('fetching'),
  };
  return (
    <Card>
      <Stack role="status" gap="xs" style={styles.state}>
        <Icon name={icon} size={32} color={color} />
        <Text variant="title" center style={styles.title}>
          {t(`states.${state}`)}
        </Text>
        <Text variant="caption" color={colors.textSoft} center>
          {details[state]}
        </Text>
      </Stack>
      {failure !== null && <Notice icon="info" message={t(`failures.${causeOf(failure)}`)} />}
      <Button
        compact
        variant="secondary"
        icon="refresh-cw"
        label={t('syncNow')}
        busy={running}
        onPress={sync.syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.sm },
  title: { marginTop: space.xs },
});
