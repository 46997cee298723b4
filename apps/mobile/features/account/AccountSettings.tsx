import { requestAddress, requestMagicLink } from '@habit/contract/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { toast, toastError } from '@/components/Toast';
import { useEditor } from '@/components/use-editor';
import { colors } from '@/constants/tokens';
import { useUser } from '@/data/member';
import { ANONYMOUS } from '@/data/anonymous';
import { AddressSheet } from './AddressSheet';
import { StepHeading } from './Doorway';
import { PasswordSheet } from './PasswordSheet';
import { RedeemForm } from './RedeemForm';

interface AwaitedMail {
  email: string;
  sets: 'address' | 'password';
}

function CodeCard({ email, sets, onClose }: AwaitedMail & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  function finish(): void {
    if (sets === 'address') toast(t('magic.confirmed'));
    onClose();
  }
  return (
    <Card>
      <StepHeading title={t('magic.sentTitle')} message={t('magic.sent', { email })} />
      <RedeemForm
        mail={{ email }}
        newPassword={sets === 'password' ? 'required' : undefined}
        onDone={finish}
      />
      <Button variant="link" label={t('common:cancel')} onPress={onClose} />
    </Card>
  );
}

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('account');
  const { email, emailConfirmed, hasPassword } = useUser();
  const addressEditor = useEditor<never>();
  const passwordEditor = useEditor<never>();
  const [awaited, setAwaited] = useState<AwaitedMail>();
  const [sending, setSending] = useState<AwaitedMail['sets']>();
  // The link may have been opened elsewhere.
  if (awaited?.sets === 'address' && awaited.email === email && emailConfirmed)
    setAwaited(undefined);

  function mailCode(to: string, sets: AwaitedMail['sets']): void {
    if (sending) return;
    setSending(sets);
    const sent =
      sets === 'address'
        ? requestAddress({ email: to })
        : requestMagicLink({ email: to }, ANONYMOUS);
    void sent
      .then(() => setAwaited({ email: to, sets }), toastError)
      .finally(() => setSending(undefined));
  }

  const chevron = <Icon name="chevron-right" color={colors.textMuted} />;
  return (
    <Section title={t('settings.title')}>
      <Row
        icon="mail"
        title={t(email ? 'settings.changeAddress' : 'settings.addAddress')}
        subtitle={email ?? undefined}
        trailing={chevron}
        onPress={addressEditor.open}
      />
      {email && !emailConfirmed && !awaited && (
        <Notice
          icon="alert-circle"
          tone="orange"
          message={t('settings.unconfirmed')}
          action={{
            label: t(sending === 'address' ? 'settings.sending' : 'settings.confirm'),
            onPress: () => mailCode(email, 'address'),
          }}
        />
      )}
      {email && (
        <>
          <Row
            icon="lock"
            title={t(hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
            trailing={
              sending === 'password' ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : (
                chevron
              )
            }
            onPress={hasPassword ? passwordEditor.open : () => mailCode(email, 'password')}
          />
          <PasswordSheet
            key={passwordEditor.key}
            {...passwordEditor.props}
            onForgot={() => mailCode(email, 'password')}
          />
        </>
      )}
      {awaited && (
        <CodeCard
          key={awaited.email + awaited.sets}
          {...awaited}
          onClose={() => setAwaited(undefined)}
        />
      )}
      <AddressSheet
        key={addressEditor.key}
        {...addressEditor.props}
        onSent={(to) => setAwaited({ email: to, sets: 'address' })}
      />
    </Section>
  );
}
