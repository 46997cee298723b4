import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Box } from './plain';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills the place of what is empty, offline or failed, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Box style={styles.state}>
      <IconSquare name={icon} side={56} />
      <Text role="heading" aria-level={2} variant="title" center style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color={colors.textSoft} center style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </Box>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <Box style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
    </Box>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  title: { marginTop: space.sm },
  message: { maxWidth: 340 },
  action: { marginTop: space.md, paddingHorizontal: space.xl, maxWidth: '100%' },
});
