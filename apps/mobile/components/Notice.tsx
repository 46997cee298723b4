import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Box } from './plain';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** The whole notice is then a button, with this label under the message. */
  action?: { label: string; onPress: () => void };
}

/** A tinted line that stays on the page. */
export function Notice({ icon, message, tone = 'neutral', action }: NoticeProps): ReactElement {
  const { color, fill } = tones[tone];
  const style = [styles.notice, { backgroundColor: fill }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Box style={styles.text}>
        <Text variant="caption">{message}</Text>
        {action && (
          <Text variant="control" color={color}>
            {action.label}
          </Text>
        )}
      </Box>
      {action && <Icon name="chevron-right" color={color} />}
    </>
  );
  return action ? (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <Box role="status" style={style}>
      {content}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.row,
  },
  text: { flex: 1, gap: 2 },
});
