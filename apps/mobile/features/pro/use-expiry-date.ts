import { localDateOf } from '@habit/core';
import { useUser } from '@/data/member';
import { dateText } from '@/locales/format';

/** The day on which Pro ends or ended, for a member who has ever had it. */
export function useExpiryDate(): string | undefined {
  const { proExpiresAt } = useUser();
  return proExpiresAt ? dateText(localDateOf(Date.parse(proExpiresAt)), 'full') : undefined;
}
