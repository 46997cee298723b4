import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from '@/components/Bar';
import { Emoji } from '@/components/Emoji';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, scalable, space } from '@/constants/tokens';

interface BarRowProps extends ComponentProps<typeof Bar> {
  name: string;
  emoji?: string;
  value: string;
  /** After the value, such as what it is measured against. */
  note: string;
  spokenLabel: string;
}

export function BarRow({
  name,
  emoji,
  value,
  note,
  spokenLabel,
  ...bar
}: BarRowProps): ReactElement {
  return (
    <Stack accessible role="img" aria-label={spokenLabel} style={styles.row}>
      <Inline wrap style={styles.line}>
        <Inline style={styles.name}>
          {emoji ? <Emoji size={16}>{emoji}</Emoji> : null}
          <Text variant="row" style={styles.text}>
            {name}
          </Text>
        </Inline>
        <Text variant="caption" color={colors.textSoft} style={styles.text}>
          <Text variant="row">{value}</Text> {note}
        </Text>
      </Inline>
      <Bar {...bar} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.xs },
  line: { rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 0, minWidth: scalable(110) },
  text: { flexShrink: 1 },
});
