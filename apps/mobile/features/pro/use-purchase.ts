import { getMe, redeemReceipt } from '@habit/contract/client';
import type { User } from '@habit/core';
import type { PlanId } from '@habit/core/plans';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { describeError } from '@/components/describe-error';
import { toast } from '@/components/Toast';
import { isUnreachable } from '@/data/api-errors';
import { useMemberData } from '@/data/member-context';
import { updateUser } from '@/data/session';
import { billing } from '@/device/Billing';
import { haptics } from '@/device/haptics';

type Order = PlanId | 'restore';

export interface Purchase {
  place(order: Order): void;
  underWay: Order | undefined;
  /** Why the last order didn't end in Pro. */
  problem: string | undefined;
}

/** The member as the server sees them afterwards, or null if they cancelled. */
async function fulfil(order: Order): Promise<User | null> {
  const receipt = await (order === 'restore' ? billing.restore() : billing.buy(order));
  if (receipt) return redeemReceipt({ receipt });
  return order === 'restore' ? getMe() : null;
}

export function usePurchase(): Purchase {
  const navigation = useNavigation();
  const { sync } = useMemberData();
  // After a 403 this device may still believe in Pro; a sync brings the server's word.
  useEffect(() => void sync.syncNow(), [sync]);
  const { mutate, isPending, variables, error, data } = useMutation({
    mutationFn: fulfil,
    onSuccess: (user) => user && updateUser(user),
    onError: haptics.error,
    // A sync that began before the purchase may answer after it, with the member as they were.
    onSettled: sync.syncSoon,
  });
  function leaveIfPro(user: User | null): void {
    if (!user?.isPro) return;
    haptics.success();
    toast(t('pro:bought'));
    navigation.goBack();
  }
  function problem(): string | undefined {
    if (!error) return data && !data.isPro ? t('pro:nothingToRestore') : undefined;
    const paid = variables !== 'restore' && isUnreachable(error);
    return paid ? t('pro:notDelivered') : describeError(error);
  }
  return {
    place: (order) => void (isPending || mutate(order, { onSuccess: leaveIfPro })),
    underWay: isPending ? variables : undefined,
    problem: problem(),
  };
}
