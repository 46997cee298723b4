import { changePassword } from '@habit/contract/client';
import { passwordChange } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { Button } from '@/components/Button';
import { useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import type { EditorProps } from '@/components/use-editor';
import { useUser } from '@/data/member';
import { tokenStorage } from '@/device/tokens';
import { PasswordField } from './fields';

export function PasswordSheet({
  open,
  onClose,
  onForgot,
}: EditorProps<never> & { onForgot: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { id: userId } = useUser();
  const form = useSchemaForm(passwordChange, { password: '', newPassword: '' });

  async function save(change: z.output<typeof passwordChange>): Promise<void> {
    const { refreshToken } = await tokenStorage.read();
    await changePassword({ ...change, refreshToken }, { userId });
    toast(t('magic.passwordSet'));
  }

  function forgot(): void {
    onClose();
    onForgot();
  }

  return (
    <FormSheet
      open={open}
      title={t('settings.changePassword')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('currentPassword')}
        autoFocus
      />
      <PasswordField control={form.control} name="newPassword" label={t('newPassword')} isNew />
      <Notice icon="info" message={t('settings.othersSignedOut')} />
      <Button variant="link" label={t('forgot')} onPress={forgot} />
    </FormSheet>
  );
}
