import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { Box } from './plain';
import type { BoxProps } from './plain-props';
import { Text } from './Text';

export function Card({
  title,
  children,
  style,
  ...rest
}: BoxProps & { title?: string }): ReactElement {
  return (
    <Box style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <Box style={styles.band}>
          <Text role="heading" aria-level={2} variant="label" center style={styles.title}>
            {title}
          </Text>
        </Box>
      )}
      {children}
    </Box>
  );
}

const PADDING = 14;

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: PADDING,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  title: { letterSpacing: 1.8 },
  band: {
    margin: -PADDING,
    marginBottom: 0,
    padding: space.md,
    backgroundColor: colors.sheet,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});

/** For something else that should look like a card, such as a Touchable. */
export const cardStyle = styles.card;
