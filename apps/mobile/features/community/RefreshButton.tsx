import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/tokens';
import type { List } from './use-list';

interface RefreshButtonProps {
  list: List<unknown>;
  /** Something more to do at each refresh. */
  onPress?: () => void;
}

/** Pulling a list down does nothing on the web, and a screen reader can't do it. */
export function RefreshButton({ list, onPress }: RefreshButtonProps): ReactElement {
  const { t } = useTranslation('community');
  function press(): void {
    onPress?.();
    void list.refresh();
  }
  return (
    <Touchable
      aria-label={t('refresh')}
      aria-busy={list.fetching}
      onPress={press}
      style={styles.button}
    >
      {list.fetching ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name="refresh-cw" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
