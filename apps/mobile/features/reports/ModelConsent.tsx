import { getModelConsent, putModelConsent } from '@habit/contract/client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { SwitchRow } from '@/components/SwitchRow';
import { toastError } from '@/components/Toast';
import { useIsPro } from '@/data/member';

const queryKey = ['model-consent'];

/** Shown only where the operator has named a model. It can be turned off without Pro too. */
export function ModelConsent(): ReactElement | null {
  const { t } = useTranslation('reports');
  const pro = useIsPro();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: () => getModelConsent() });
  const { mutate, isPending } = useMutation({
    mutationFn: (agreed: boolean) => putModelConsent({ agreed }),
    onSuccess: (consent) => queryClient.setQueryData(queryKey, consent),
    onError: toastError,
  });
  if (!data?.model || !(pro || data.agreed)) return null;
  const { model, agreed } = data;
  async function change(wanted: boolean): Promise<void> {
    const question = {
      title: t('consent.question', { model }),
      message: t('consent.message'),
      action: t('consent.agree'),
    };
    if (!wanted || (await confirm(question))) mutate(wanted);
  }
  return (
    <SwitchRow
      title={t('consent.title')}
      subtitle={agreed ? t('consent.on', { model }) : t('consent.off')}
      checked={agreed}
      disabled={isPending}
      onChange={change}
    />
  );
}
