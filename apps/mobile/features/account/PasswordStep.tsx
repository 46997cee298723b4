import { login, register } from '@habit/contract/client';
import { credentials, registration } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useSchemaForm } from '@/components/form';
import { ANONYMOUS } from '@/data/anonymous';
import { signInBy } from '@/data/sign-in';
import { AccountForm } from './AccountForm';
import { StepHeading } from './Doorway';
import { EmailField, PasswordField } from './fields';
import { useSubmit } from '@/components/use-submit';
import type { StepName, StepProps } from './welcome-step';

/** Signs in with a password or, with `isNew`, creates the account. */
export function PasswordStep({ isNew, email, goTo }: StepProps & { isNew: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const form = useSchemaForm(isNew ? registration : credentials, { email, password: '' });
  const submission = useSubmit(form, (values) =>
    signInBy(() => (isNew ? register : login)(values, ANONYMOUS)),
  );
  const leaveFor = (step: StepName): void => goTo(step, form.getValues('email'));
  return (
    <>
      {isNew && <StepHeading title={t('newHere')} />}
      <AccountForm submission={submission} action={t(isNew ? 'register' : 'signIn')}>
        <EmailField
          control={form.control}
          name="email"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          isNew={isNew}
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
      </AccountForm>
      {isNew ? (
        <Button variant="link" label={t('backToSignIn')} onPress={() => leaveFor('signIn')} />
      ) : (
        <>
          <Button variant="secondary" label={t('newHere')} onPress={() => leaveFor('register')} />
          <Button variant="link" label={t('forgot')} onPress={() => leaveFor('askForMail')} />
        </>
      )}
    </>
  );
}
