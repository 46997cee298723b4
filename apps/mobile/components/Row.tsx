import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/constants/tokens';
import { Emoji } from './Emoji';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Box } from './plain';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  emoji?: string;
  icon?: IconName;
  /** Shown at the right, as part of what is pressed: a tag, a value, a chevron. */
  trailing?: ReactNode;
  /** Controls of their own, beside what is pressed. */
  actions?: ReactNode;
  /** More under the title. */
  children?: ReactNode;
  /** Across the whole row, under the title and the actions. */
  footer?: ReactNode;
  /** For what is done, paused or archived. */
  dimmed?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  emoji,
  icon,
  trailing,
  actions,
  children,
  footer,
  dimmed,
  onPress,
  ...state
}: RowProps): ReactElement {
  const content = (
    <>
      {emoji ? <Emoji>{emoji}</Emoji> : icon && <IconSquare name={icon} />}
      <Box style={styles.text}>
        <Text variant="row" color={dimmed ? colors.textSoft : colors.text}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={colors.textSoft}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Box>
      {trailing}
    </>
  );
  return (
    <Box style={styles.row}>
      <Box style={styles.line}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.body} pressedStyle={styles.pressed} {...state}>
            {content}
          </Touchable>
        ) : (
          <Box style={styles.body}>{content}</Box>
        )}
        {actions ? <Box style={styles.actions}>{actions}</Box> : null}
      </Box>
      {footer}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  line: { flexGrow: 1, flexDirection: 'row' },
  body: {
    flex: 1,
    minHeight: size.row - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.row - 1,
  },
  pressed: { backgroundColor: colors.sunken },
  text: { flex: 1, gap: 2, alignItems: 'stretch' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
