import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { navigationRef } from '@/app/routes';
import { closeDrawer } from '@/components/drawer-state';
import { Icon } from '@/components/Icon';
import { Box } from '@/components/plain';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/tokens';
import { STATE_LOOKS, useRefused, useSyncState } from './use-sync-state';

/** The drawer lies outside every navigator, so this goes by the container. */
function openSync(): void {
  closeDrawer();
  navigationRef.navigate('Sync', undefined, { pop: true });
}

export function SyncStatusLine(): ReactElement {
  const { t } = useTranslation('sync');
  const { state } = useSyncState();
  const refused = useRefused().length;
  const { icon, color } = STATE_LOOKS[state];
  return (
    <Touchable onPress={openSync} style={styles.line} pressedStyle={styles.pressed}>
      <Icon name={icon} size={16} color={color} />
      <Box style={styles.label}>
        <Text variant="control" color={colors.textSoft}>
          {t(`states.${state}`)}
        </Text>
        {refused > 0 && (
          <Text variant="small" color={colors.orange}>
            {t('refused.count', { count: refused })}
          </Text>
        )}
      </Box>
      <Icon name="chevron-right" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.sunken },
  label: { flex: 1 },
});
