import type { CheckIn } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Section } from '@/components/Section';
import { toast, toastError } from '@/components/Toast';
import { useEditor } from '@/components/use-editor';
import { useIsPro } from '@/data/member';
import { useMemberData } from '@/data/member-context';
import { discarded, retried, type Entry } from '@/data/store/entry';
import { unsentEntries } from '@/data/store/selectors';
import { DayNotes } from '@/features/history/DayNotes';
import { usePaywall } from '@/features/pro/use-paywall';
import { ProblemCard } from './ProblemCard';
import { recordName } from './record-name';
import { ReDateSheet } from './ReDateSheet';
import { useRefused, type RefusedEntry } from './use-sync-state';

function RefusedCard({
  entry: { kind, record, refusal, unsent },
  onReDate,
}: {
  entry: RefusedEntry;
  onReDate: (checkIn: CheckIn) => void;
}): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { store, sync } = useMemberData();
  const pro = useIsPro();
  const openPaywall = usePaywall();
  const name = recordName(record);
  const change = (next: (entry: Entry) => Entry | undefined): Promise<void> =>
    store.changeEntries([{ kind, id: record.id, change: (entry) => entry && next(entry) }]);

  async function tryAgain(): Promise<void> {
    await change(retried);
    await sync.syncNow();
    const refusedAgain = unsentEntries(store.state.getState()).some(
      (entry) => entry.kind === kind && entry.record.id === record.id && entry.unsent.refusal,
    );
    if (refusedAgain) toast(t('refused.stillRefused'));
  }

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('refused.discardTitle', { name }),
      message: t(unsent.server ? 'refused.discardEdit' : 'refused.discardNew'),
      action: t('common:discard'),
    });
    if (sure) await change(discarded);
  }

  const actions: ButtonProps[] = [
    refusal.code === 'date_closed'
      ? { label: t('reDate.action'), onPress: () => onReDate(record as CheckIn) }
      : { label: t('common:tryAgain'), onPress: () => tryAgain().catch(toastError) },
    ...(refusal.code === 'needs_pro' && !pro
      ? [{ label: t('refused.seePro'), onPress: openPaywall }]
      : []),
    { label: t('common:discard'), variant: 'danger', onPress: () => discard().catch(toastError) },
  ];
  return (
    <ProblemCard
      label={t(`kinds.${kind}`)}
      title={name}
      reason={t(`refused.reasons.${refusal.code}`, {
        message: refusal.message,
        defaultValue: refusal.message,
      })}
      actions={actions}
    >
      {'wins' in record && <DayNotes checkIn={record} />}
    </ProblemCard>
  );
}

export function RefusedList(): ReactElement {
  const { t } = useTranslation('sync');
  const refused = useRefused();
  const reDating = useEditor<CheckIn>();
  return (
    <>
      {refused.length > 0 && (
        <Section title={t('refused.title')}>
          {refused.map((entry) => (
            <RefusedCard
              key={entry.kind + entry.record.id}
              entry={entry}
              onReDate={reDating.open}
            />
          ))}
        </Section>
      )}
      <ReDateSheet key={reDating.key} {...reDating.props} />
    </>
  );
}
