import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { toastError } from '@/components/Toast';
import { useUser } from '@/data/member';
import { useMemberData } from '@/data/member-context';
import { currentUserId, endSession } from '@/data/session';
import { settleUnsentWork } from './unsent-work';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const member = useMemberData();
  const { id, email } = useUser();
  const [busy, setBusy] = useState(false);

  function warn(title: string, message: string): Promise<boolean> {
    return confirm({ title, message, action: t('signOut.anyway'), cancel: t('signOut.stay') });
  }

  async function signOut(): Promise<void> {
    if (!email && !(await warn(t('signOut.noAddressTitle'), t('signOut.noAddressMessage')))) return;
    const count = await settleUnsentWork(member);
    // The sign-in can end meanwhile, and another begin.
    if (currentUserId() !== id) return;
    if (count > 0 && !(await warn(t('signOut.unsentTitle', { count }), t('signOut.unsentMessage'))))
      return;
    if (currentUserId() === id) await endSession('remove');
  }

  function press(): void {
    setBusy(true);
    void signOut()
      .catch(toastError)
      .finally(() => setBusy(false));
  }

  return (
    <Button
      variant="secondary"
      icon="log-out"
      label={t('signOut.action')}
      busy={busy}
      onPress={press}
    />
  );
}
