import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { Box } from './plain';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Column {
  key: string;
  label: string;
  /** Null is a gap, never a zero. */
  value: number | null;
  spokenLabel: string;
  color?: string;
  emphasised?: boolean;
  onPress?: () => void;
}

interface ColumnsProps {
  columns: Column[];
  max: number;
  height?: number;
}

/** A few upright bars, each with its rounded value above and its label below. */
export function Columns({ columns, max, height = 56 }: ColumnsProps): ReactElement {
  return (
    <Box style={styles.columns}>
      {columns.map(
        ({ key, label, value, spokenLabel, color = colors.accent, emphasised, onPress }) => {
          const bar =
            value === null
              ? { height: 4, backgroundColor: colors.border }
              : { height: Math.max(4, (value / max) * height), backgroundColor: color };
          const content = (
            <>
              <Box style={{ height: height - bar.height }} />
              <Text
                variant="small"
                color={value === null ? colors.textMuted : colors.text}
                numberOfLines={1}
                style={styles.fixedSize}
                allowFontScaling={false}
              >
                {value === null ? '–' : Math.round(value)}
              </Text>
              <Box style={[styles.bar, bar]} />
              <Text
                variant="small"
                color={emphasised ? colors.text : colors.textSoft}
                numberOfLines={1}
                style={styles.fixedSize}
                allowFontScaling={false}
              >
                {label}
              </Text>
            </>
          );
          return onPress ? (
            <Touchable key={key} aria-label={spokenLabel} onPress={onPress} style={styles.column}>
              {content}
            </Touchable>
          ) : (
            <Box key={key} accessible role="img" aria-label={spokenLabel} style={styles.column}>
              {content}
            </Box>
          );
        },
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.xs },
  bar: { width: '68%', maxWidth: 44, borderRadius: 5 },
  // Seven labels share a phone's width, so they can't grow with the text setting.
  fixedSize: { fontSize: 12, lineHeight: 16 },
});
