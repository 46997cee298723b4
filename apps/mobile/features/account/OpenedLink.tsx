import { previewMagicLink } from '@habit/contract/client';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { describeError } from '@/components/describe-error';
import { Loading } from '@/components/EmptyState';
import { toast } from '@/components/Toast';
import { refusalOf } from '@/data/api-errors';
import { useSession } from '@/data/session';
import { ANONYMOUS } from '@/data/anonymous';
import { openInApp } from '@/device/mail-link';
import { StepHeading } from './Doorway';
import { RedeemForm } from './RedeemForm';
import { SignOutButton } from './SignOutButton';

type Preview = Awaited<ReturnType<typeof previewMagicLink>>;

interface OpenedLinkProps {
  token: string;
  onLeave: () => void;
}

function LiveLink({ token, onLeave, email, purpose }: OpenedLinkProps & Preview): ReactElement {
  const { t } = useTranslation('account');
  const user = useSession((session) => session.user);
  function finish(passwordSet: boolean): void {
    if (!passwordSet && (purpose === 'confirm' || user?.emailConfirmed === false))
      toast(t('magic.confirmed'));
    // Signing in replaces this screen by itself.
    if (user) onLeave();
  }
  if (user && purpose === 'signIn' && email !== user.email) {
    return (
      <>
        <StepHeading title={t('link.otherTitle', { email })} message={t('link.otherMessage')} />
        <SignOutButton />
      </>
    );
  }
  return (
    <>
      <StepHeading title={t(`link.${purpose}`, { email })} />
      <RedeemForm
        mail={{ token }}
        newPassword={purpose === 'signIn' ? 'offered' : undefined}
        onDone={finish}
      />
    </>
  );
}

/** Says whose link this is and waits for a tap, so that neither a mail scanner nor a stranger's link signs in. */
export function OpenedLink({ token, onLeave }: OpenedLinkProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [outcome, setOutcome] = useState<{ preview?: Preview; error?: unknown }>();
  useEffect(() => {
    if (outcome) return;
    previewMagicLink({ token }, ANONYMOUS).then(
      (preview) => setOutcome({ preview }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [token, outcome]);

  if (!outcome) return <Loading />;
  if (refusalOf(outcome.error)?.status === 422) {
    return (
      <>
        <StepHeading title={t('link.deadTitle')} message={t('link.deadMessage')} />
        <Button label={t('magic.continue')} onPress={onLeave} />
      </>
    );
  }
  return (
    <>
      {outcome.preview ? (
        <LiveLink token={token} onLeave={onLeave} {...outcome.preview} />
      ) : (
        <>
          <StepHeading title={t('link.failedTitle')} message={describeError(outcome.error)} />
          <Button label={t('common:tryAgain')} onPress={() => setOutcome(undefined)} />
        </>
      )}
      {openInApp && (
        <Button variant="secondary" label={t('link.inApp')} onPress={() => openInApp?.(token)} />
      )}
      <Button variant="link" label={t('link.leave')} onPress={onLeave} />
    </>
  );
}
