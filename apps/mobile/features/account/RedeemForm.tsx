import { givenPassword, mailCode, newPassword as newPasswordRule } from '@habit/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { confirm } from '@/components/Dialog';
import { FormField, useSchemaForm } from '@/components/form';
import { Notice } from '@/components/Notice';
import { toast, toastError } from '@/components/Toast';
import { refusalOf } from '@/data/api-errors';
import { AccountForm } from './AccountForm';
import { PasswordField } from './fields';
import { redeemMail, type Redemption } from './redeem-mail';
import { useSubmit } from '@/components/use-submit';

const notAsked = z.string().transform(() => undefined);

interface RedeemFormProps {
  /** A link's token, or the address whose code is to be typed. */
  mail: { token: string } | { email: string };
  newPassword?: 'offered' | 'required';
  onDone?: (passwordSet: boolean) => void;
}

/** Uses a mailed link or code, asking for whatever else the server needs. */
export function RedeemForm({ mail, newPassword, onDone }: RedeemFormProps): ReactElement {
  const { t } = useTranslation('account');
  const [wantsPassword, setWantsPassword] = useState(newPassword === 'required');
  /** The try that the server refused for want of the account's password. */
  const [unproven, setUnproven] = useState<Redemption>();
  const form = useSchemaForm(
    z.object({
      code: 'email' in mail ? mailCode : notAsked,
      newPassword: wantsPassword && !unproven ? newPasswordRule : notAsked,
      password: unproven ? givenPassword : notAsked,
    }),
    { code: '', newPassword: '', password: '' },
  );

  async function redeem(redemption: Redemption): Promise<void> {
    await redeemMail(redemption);
    if (redemption.newPassword) toast(t('magic.passwordSet'));
    onDone?.(Boolean(redemption.newPassword));
  }

  const submission = useSubmit(form, (values) => {
    const redemption = {
      ...mail,
      ...values,
      newPassword: values.newPassword ?? unproven?.newPassword,
    };
    return redeem(redemption).catch((error: unknown) => {
      if (refusalOf(error)?.code !== 'unconfirmed_account') throw error;
      setUnproven(redemption);
    });
  });

  async function startFresh(): Promise<void> {
    const sure = await confirm({
      title: t('unconfirmed.freshTitle'),
      message: t('unconfirmed.freshMessage'),
      action: t('unconfirmed.freshAction'),
    });
    if (sure) await redeem({ ...unproven, startFresh: true }).catch(toastError);
  }

  const field = { control: form.control, onSubmitEditing: submission.submit };
  return (
    <>
      <AccountForm submission={submission} action={t('magic.continue')}>
        {'email' in mail && (
          <FormField
            {...field}
            name="code"
            label={t('magic.code')}
            placeholder={t('magic.codeExample')}
            keyboardType="number-pad"
            autoComplete="one-time-code"
          />
        )}
        {unproven ? (
          <>
            <Notice icon="shield" tone="orange" message={t('unconfirmed.message')} />
            <PasswordField {...field} name="password" />
          </>
        ) : (
          <>
            {newPassword === 'offered' && (
              <CheckRow
                title={t('magic.alsoPassword')}
                checked={wantsPassword}
                onChange={setWantsPassword}
              />
            )}
            {wantsPassword && (
              <PasswordField {...field} isNew name="newPassword" label={t('newPassword')} />
            )}
          </>
        )}
      </AccountForm>
      {unproven && (
        <Button variant="secondary" label={t('unconfirmed.fresh')} onPress={startFresh} />
      )}
    </>
  );
}
