import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';

interface ProblemCardProps {
  /** What sort of thing it is. */
  label?: string;
  title: string;
  reason: string;
  /** The ways out, the likeliest first. */
  actions: ButtonProps[];
  children?: ReactNode;
}

export function ProblemCard({
  label,
  title,
  reason,
  actions,
  children,
}: ProblemCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <Stack gap="xs">
        {label !== undefined && (
          <Text variant="small" color={colors.orange}>
            {label}
          </Text>
        )}
        <Text variant="row">{title}</Text>
        <Text variant="caption" color={colors.textSoft}>
          {reason}
        </Text>
      </Stack>
      {children}
      <Inline wrap>
        {actions.map((action) => (
          <Button
            key={action.label}
            compact
            variant="secondary"
            style={styles.action}
            {...action}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
