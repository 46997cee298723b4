import type { Content } from '@habit/contract/operations/community-shapes';
import { localDateOf } from '@habit/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/plain';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, scalable } from '@/constants/tokens';
import { useToday } from '@/data/today';
import { dayText } from '@/locales/format';

interface BylineProps {
  content: Content;
  /** At the left: an icon or an emoji. */
  mark?: ReactNode;
  /** At the right: tags or a control. */
  children?: ReactNode;
}

/** Who wrote something, and when. */
export function Byline({ content, mark, children }: BylineProps): ReactElement {
  const { t } = useTranslation('community');
  const written = new Date(content.createdAt);
  const day = dayText(localDateOf(written.getTime()), useToday());
  const time = written.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <Inline wrap>
      {mark}
      <Box style={styles.names}>
        <Text variant="row">{content.authorName ?? t('nameless')}</Text>
        <Text variant="caption" color={colors.textSoft}>
          {t('when', { day, time })}
        </Text>
      </Box>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ names: { flex: 1, minWidth: scalable(90) } });
