import { isActiveRule, type LocalDate, type Rule } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius, scalable, space } from '@/constants/tokens';
import { useRecords } from '@/data/records';
import { useAnswer, useChangeAnswers } from './use-draft';

function RuleQuestion({ date, rule }: { date: LocalDate; rule: Rule }): ReactElement {
  const { t } = useTranslation('checkIn');
  const answer = useAnswer(date, ({ rules }) => rules[rule.id]);
  const change = useChangeAnswers(date);

  // Tapping the answer again takes it back.
  function choose(kept: boolean): void {
    change(({ rules: { [rule.id]: _, ...others } }) => ({
      rules: kept === answer ? others : { ...others, [rule.id]: kept },
    }));
  }

  return (
    <Card style={styles.row}>
      <Text variant="row" style={styles.text}>
        {rule.text}
      </Text>
      <Inline gap="xs" role="radiogroup" aria-label={rule.text}>
        {[true, false].map((kept) => (
          <Chip
            key={String(kept)}
            role="radio"
            label={t(kept ? 'yes' : 'no')}
            selected={answer === kept}
            onPress={() => choose(kept)}
            style={styles.answer}
          />
        ))}
      </Inline>
    </Card>
  );
}

export function RulesSection({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const rules = useRecords('rules').filter(isActiveRule);
  if (rules.length === 0) return null;
  return (
    <Section title={t('rules')}>
      {rules.map((rule) => (
        <RuleQuestion key={rule.id} date={date} rule={rule} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: space.xs,
    paddingVertical: space.xs,
    paddingRight: space.xs,
    borderRadius: radius.row,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(120), paddingVertical: space.xs },
  answer: { minWidth: 56 },
});
