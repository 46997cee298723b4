import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/tokens';
import type { BoxProps } from './plain-props';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps extends BoxProps {
  title: string;
  /** At the right of the title: a short note, or a control. */
  aside?: ReactNode;
}

/** Rows or fields under a tracked, upper-case label. */
export function Section({ title, aside, children, ...rest }: SectionProps): ReactElement {
  return (
    <Stack {...rest}>
      <Inline wrap style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" style={styles.title}>
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="caption" color={colors.textSoft}>
            {aside}
          </Text>
        ) : (
          aside
        )}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
});
