import { pricePerMonth, savingPercent, type Plan, type PlanId } from '@habit/core/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cardStyle } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Box } from '@/components/plain';
import { Inline, Stack } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/tokens';
import { haptics } from '@/device/haptics';

interface PlanChoiceProps {
  plans: Plan[];
  chosen: PlanId;
  onChange: (planId: PlanId) => void;
}

/** The plans, and the renewal terms of the chosen one. */
export function PlanChoice({ plans, chosen, onChange }: PlanChoiceProps): ReactElement {
  const { t, i18n } = useTranslation('pro');
  function pricesOf(plan: Plan): Record<'price' | 'perMonth', string> {
    const money = new Intl.NumberFormat(i18n.language, {
      style: 'currency',
      currency: plan.currency,
    });
    return { price: money.format(plan.price), perMonth: money.format(pricePerMonth(plan)) };
  }
  function choose(planId: PlanId): void {
    haptics.select();
    onChange(planId);
  }
  const chosenPlan = plans.find(({ id }) => id === chosen);
  return (
    <Stack>
      <Stack role="radiogroup" aria-label={t('plansLabel')}>
        {plans.map((plan) => {
          const selected = plan === chosenPlan;
          const percent = savingPercent(plan, plans);
          return (
            <Touchable
              key={plan.id}
              role="radio"
              aria-checked={selected}
              onPress={() => choose(plan.id)}
              style={[cardStyle, styles.plan, selected && styles.selected]}
            >
              <Box style={styles.text}>
                <Inline wrap>
                  <Text variant="title">{t(`plans.${plan.id}.name`)}</Text>
                  {percent > 0 && <Tag tone="green" label={t('saving', { percent })} />}
                </Inline>
                <Text variant="caption" color={colors.textSoft}>
                  {t(`plans.${plan.id}.price`, pricesOf(plan))}
                </Text>
              </Box>
              <Icon
                name={selected ? 'check-circle' : 'circle'}
                size={22}
                color={selected ? colors.accentText : colors.outline}
              />
            </Touchable>
          );
        })}
      </Stack>
      {chosenPlan && (
        <Text variant="caption" color={colors.textSoft}>
          {t(`renewal.${chosen}`, pricesOf(chosenPlan))} {t('lapsing')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  text: { flex: 1, gap: 2 },
});
