import type { CheckIn } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';
import { useToday } from '@/data/today';
import { moodLook } from '@/features/check-in/moods';
import { dayText, scoreText } from '@/locales/format';

export function HistoryRow({
  checkIn,
  note,
}: {
  checkIn: CheckIn;
  note: string | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const day = dayText(checkIn.date, useToday());
  const score = scoreText(checkIn.overallScore);
  return (
    <Row
      emoji={moodLook(checkIn.mood).emoji}
      title={day}
      trailing={<Text variant="figure">{score}</Text>}
      onPress={() => navigation.navigate('Day', { date: checkIn.date })}
    >
      {note !== undefined && (
        <Text variant="caption" color={colors.textSoft} numberOfLines={2}>
          {note}
        </Text>
      )}
    </Row>
  );
}
