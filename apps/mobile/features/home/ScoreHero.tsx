import { lastDates, scoreChange, thirtyDayAverage, type CheckIn } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { ScoreRing } from '@/components/ScoreRing';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/tokens';
import { useScores } from '@/data/records';
import { useToday } from '@/data/today';
import { changeText, scoreText } from '@/locales/format';
import { useMainDate } from './use-main-date';
import { useShownCheckIn } from './use-shown-check-in';

const RING = 184;

function Comparison({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation('home');
  const scores = useScores();
  const today = useToday();
  const hasOthers = lastDates(today, 30).some((date) => date !== checkIn.date && date in scores);
  const average = hasOthers ? thirtyDayAverage(scores, today) : null;
  if (average === null)
    return (
      <Text variant="caption" color={colors.textSoft} center>
        {t('first')}
      </Text>
    );
  const change = scoreChange(checkIn.overallScore, average);
  const color = change > 0 ? colors.green : change < 0 ? colors.orange : colors.textSoft;
  return (
    <Inline gap="xs">
      <Icon
        name={change > 0 ? 'trending-up' : change < 0 ? 'trending-down' : 'minus'}
        size={15}
        color={color}
      />
      <Text variant="control" color={color} center style={styles.comparison}>
        {change === 0 ? t('level') : t('change', { change: changeText(change) })}
      </Text>
    </Inline>
  );
}

export function ScoreHero(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const today = useToday();
  const checkIn = useShownCheckIn();
  const date = useMainDate();
  if (!checkIn) {
    return (
      <Stack gap="lg" style={styles.hero}>
        <ScoreRing score={undefined} side={RING}>
          <Text
            variant="figure"
            color={colors.textSoft}
            center
            allowFontScaling={false}
            style={styles.words}
          >
            {t('notCheckedIn')}
          </Text>
        </ScoreRing>
        <Text variant="caption" color={colors.textSoft} center>
          {t(date === today ? 'invitation' : 'lateInvitation')}
        </Text>
      </Stack>
    );
  }
  const label = t(checkIn.date === today ? 'scoreOf.today' : 'scoreOf.yesterday');
  const score = scoreText(checkIn.overallScore);
  return (
    <Stack gap="lg" style={styles.hero}>
      <Touchable
        aria-label={t('explain', { label, score })}
        onPress={() => navigation.navigate('Day', { date: checkIn.date })}
        style={styles.button}
      >
        <ScoreRing score={checkIn.overallScore} side={RING}>
          <Text
            variant="small"
            color={colors.textSoft}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
          <Text variant="display" allowFontScaling={false} style={styles.score}>
            {score}
          </Text>
          <Icon name="info" size={14} color={colors.textSoft} />
        </ScoreRing>
      </Touchable>
      <Comparison checkIn={checkIn} />
    </Stack>
  );
}

// The ring has a fixed size, so what is inside it has too.
const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: space.xs },
  button: { borderRadius: radius.round },
  score: { fontSize: 68, lineHeight: 70 },
  words: { fontSize: 30, lineHeight: 32, maxWidth: 116 },
  label: { fontSize: 12, lineHeight: 16 },
  comparison: { flexShrink: 1 },
});
