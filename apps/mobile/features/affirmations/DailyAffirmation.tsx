import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cardStyle } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/tokens';
import { useDailyAffirmation } from './use-daily-affirmation';

export function DailyAffirmation(): ReactElement | null {
  const { t } = useTranslation('affirmations');
  const navigation = useNavigation();
  const affirmation = useDailyAffirmation();
  if (!affirmation) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Affirmations')} style={[cardStyle, styles.card]}>
      <Inline style={styles.heading}>
        <Icon name="sun" size={14} color={colors.accentText} />
        <Text variant="label" color={colors.accentText} center style={styles.label}>
          {t('daily')}
        </Text>
      </Inline>
      <Text variant="title" center>
        {affirmation.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.lg },
  heading: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
