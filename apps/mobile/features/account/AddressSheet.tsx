import { requestAddress } from '@habit/contract/client';
import { addressChangeNeedsPassword, addressOnly, givenPassword } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import type { EditorProps } from '@/components/use-editor';
import { useUser } from '@/data/member';
import { EmailField, PasswordField } from './fields';

export function AddressSheet({
  open,
  onClose,
  onSent,
}: EditorProps<never> & { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation('account');
  const user = useUser();
  const needsPassword = addressChangeNeedsPassword(user);
  const addressChange = z.object({
    email: addressOnly.shape.email.refine(
      (email) => !user.emailConfirmed || email !== user.email,
      t('settings.sameAddress'),
    ),
    password: givenPassword.optional(),
  });
  const form = useSchemaForm(addressChange, {
    email: '',
    password: needsPassword ? '' : undefined,
  });
  return (
    <FormSheet
      open={open}
      title={t(user.email ? 'settings.changeAddress' : 'settings.addAddress')}
      form={form}
      saveLabel={t('settings.sendCode')}
      onSave={(change) => requestAddress(change).then(() => onSent(change.email))}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('settings.newAddress')}
        hint={t('settings.newAddressHint')}
        autoFocus
      />
      {needsPassword && <PasswordField control={form.control} name="password" />}
    </FormSheet>
  );
}
