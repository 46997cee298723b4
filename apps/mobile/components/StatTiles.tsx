import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, scalable, space } from '@/constants/tokens';
import { Card } from './Card';
import { Box } from './plain';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  note?: string;
  color?: string;
}

/** A row of figures. They wrap when large text needs the room. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Box style={styles.row}>
      {stats.map(({ label, value, note, color }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={[label, value, note].filter(Boolean).join(', ')}
          style={styles.tile}
        >
          <Text variant="label" color={colors.textSoft} center>
            {label}
          </Text>
          <Text variant="figure" color={color} center>
            {value}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color={colors.textSoft} center>
              {note}
            </Text>
          )}
        </Card>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: scalable(88),
    gap: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
  },
});
