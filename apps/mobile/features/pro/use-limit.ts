import { activeLimit, readOnlyIds, takesASlot, type LimitedKind } from '@habit/core';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/Toast';
import { useIsPro } from '@/data/member';
import { useRecords } from '@/data/records';
import { usePaywall } from './use-paywall';

export interface Limit {
  limit: number;
  /** "3 of 10" on the free tier. */
  usage: string | undefined;
  /** Those that can't be edited since Pro lapsed. */
  readOnly: ReadonlySet<string>;
  /** Runs an action that takes a slot or, when there is none, says why not and offers Pro. */
  ifRoom(action: () => void): void;
}

export function useLimit(kind: LimitedKind): Limit {
  const { t } = useTranslation();
  const pro = useIsPro();
  const openPaywall = usePaywall();
  const active = useRecords(kind).filter(takesASlot);
  const limit = activeLimit(kind, pro);
  return {
    limit,
    usage: pro ? undefined : t('limits.used', { used: active.length, limit }),
    readOnly: readOnlyIds(kind, active, pro),
    ifRoom(action) {
      if (active.length < limit) return action();
      toast(t(pro ? 'limits.ceiling' : `limits.free.${kind}`, { limit }));
      if (!pro) openPaywall();
    },
  };
}
