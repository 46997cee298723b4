import type { PlanId } from '@habit/core/plans';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { describeError } from '@/components/describe-error';
import { Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Inline, Stack } from '@/components/Stack';
import { useOnline } from '@/data/queries';
import { billing } from '@/device/Billing';
import { PlanChoice } from './PlanChoice';
import type { Purchase } from './use-purchase';

/** The plans with Buy and Restore, or why they can't be had. */
export function Offer({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const online = useOnline();
  const [planId, setPlanId] = useState<PlanId>('annual');
  const { data, error, refetch } = useQuery({
    queryKey: ['offer'],
    queryFn: async () => ({ ...(await billing.status()), plans: await billing.getPlans() }),
  });
  const offline = <Notice icon="wifi-off" tone="orange" message={t('offline')} />;

  if (!data) {
    if (!online) return offline;
    if (!error) return <Loading />;
    const action = { label: t('common:tryAgain'), onPress: () => void refetch() };
    return (
      <Notice icon="alert-circle" tone="orange" message={describeError(error)} action={action} />
    );
  }
  if (!data.available) return <Notice icon="info" tone="orange" message={t('unavailable')} />;
  return (
    <Stack gap="md">
      <PlanChoice plans={data.plans} chosen={planId} onChange={setPlanId} />
      {!online && offline}
      {purchase.problem && <Notice icon="alert-circle" tone="orange" message={purchase.problem} />}
      <Inline wrap>
        <Button
          variant="secondary"
          label={t('restore')}
          disabled={!online}
          busy={purchase.underWay === 'restore'}
          onPress={() => purchase.place('restore')}
          style={styles.restore}
        />
        <Button
          label={t('buy')}
          disabled={!online}
          busy={purchase.underWay === planId}
          onPress={() => purchase.place(planId)}
          style={styles.buy}
        />
      </Inline>
      {data.sandbox && <Notice icon="box" tone="blue" message={t('sandbox.notice')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ restore: { flexGrow: 1 }, buy: { flexGrow: 5 } });
