import { requestMagicLink } from '@habit/contract/client';
import { addressOnly } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useSchemaForm } from '@/components/form';
import { toast, toastError } from '@/components/Toast';
import { ANONYMOUS } from '@/data/anonymous';
import { AccountForm } from './AccountForm';
import { StepHeading } from './Doorway';
import { EmailField } from './fields';
import { RedeemForm } from './RedeemForm';
import { useSubmit } from '@/components/use-submit';
import type { StepProps } from './welcome-step';

export function AskForMailStep({ email, goTo }: StepProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useSchemaForm(addressOnly, { email });
  const submission = useSubmit(form, async (address) => {
    await requestMagicLink(address, ANONYMOUS);
    goTo('enterCode', address.email);
  });
  return (
    <>
      <StepHeading title={t('magic.title')} message={t('magic.message')} />
      <AccountForm submission={submission} action={t('magic.send')}>
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={submission.submit}
        />
      </AccountForm>
      <Button
        variant="link"
        label={t('backToSignIn')}
        onPress={() => goTo('signIn', form.getValues('email'))}
      />
    </>
  );
}

export function EnterCodeStep({ email, goTo }: StepProps): ReactElement {
  const { t } = useTranslation('account');
  function sendAgain(): void {
    requestMagicLink({ email }, ANONYMOUS).then(() => toast(t('magic.sentAgain')), toastError);
  }
  return (
    <>
      <StepHeading title={t('magic.sentTitle')} message={t('magic.sent', { email })} />
      <RedeemForm mail={{ email }} newPassword="offered" />
      <Button variant="secondary" label={t('magic.again')} onPress={sendAgain} />
      <Button variant="link" label={t('backToSignIn')} onPress={() => goTo('signIn', email)} />
    </>
  );
}
