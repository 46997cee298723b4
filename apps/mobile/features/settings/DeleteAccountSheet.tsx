import { deleteMe } from '@habit/contract/client';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '@/components/CheckRow';
import { describeError } from '@/components/describe-error';
import { FieldError } from '@/components/FieldError';
import { FooterButtons } from '@/components/FooterButtons';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { EditorProps } from '@/components/use-editor';
import { colors } from '@/constants/tokens';
import { useUser } from '@/data/member';
import { endSession } from '@/data/session';
import { tokenStorage } from '@/device/tokens';

export function DeleteAccountSheet({ open, onClose }: EditorProps<never>): ReactElement {
  const { t } = useTranslation('settings');
  const { id: userId } = useUser();
  const [understood, setUnderstood] = useState(false);
  const { mutate, isPending, error, failureCount } = useMutation({
    async mutationFn() {
      await deleteMe({ userId });
      await tokenStorage.clear();
      await endSession('remove', { reason: 'deleted' });
    },
  });
  const footer = (
    <>
      <FieldError message={error ? describeError(error) : undefined} />
      <FooterButtons
        saveLabel={t('deletion.action')}
        disabled={!understood}
        busy={isPending}
        failures={failureCount}
        onCancel={onClose}
        onSave={mutate}
      />
    </>
  );
  return (
    <Sheet open={open} title={t('deletion.title')} footer={footer} onClose={onClose}>
      <Text color={colors.textSoft}>{t('deletion.message')}</Text>
      <Notice icon="credit-card" tone="orange" message={t('deletion.subscription')} />
      <CheckRow title={t('deletion.understood')} checked={understood} onChange={setUnderstood} />
    </Sheet>
  );
}
