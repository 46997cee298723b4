import { t as translate } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { Section } from '@/components/Section';
import { toastError } from '@/components/Toast';
import { useRecordState, useRecordStore } from '@/data/records';
import { userPrefix } from '@/data/storage';
import { parseBucketName } from '@/data/store/buckets';
import { bucketIn, DRAFTS } from '@/data/store/disk';
import { SET_ASIDE } from '@/data/stored-value';
import { files } from '@/device/files';
import { storage } from '@/device/storage';
import { dateText } from '@/locales/format';
import { ProblemCard } from './ProblemCard';

function partName(stored: string): string {
  const bucket = bucketIn(stored);
  if (!bucket)
    return translate(stored === DRAFTS ? 'sync:unreadable.drafts' : 'sync:unreadable.other');
  const { kind, month } = parseBucketName(bucket);
  const name = translate(`sync:kinds.${kind}`);
  return month
    ? translate('sync:unreadable.month', { name, month: dateText(`${month}-01`, 'month') })
    : name;
}

/** The damaged text may still hold an unsent win or two that a person can read. */
async function saveCopy(userId: string, names: readonly string[]): Promise<void> {
  const texts = await Promise.all(
    names.map((name) => storage.get(userPrefix(userId) + name + SET_ASIDE)),
  );
  const { buffer } = new TextEncoder().encode(texts.join('\n\n'));
  await files.offer('damaged-data.txt', 'text/plain', buffer);
}

export function UnreadableList(): ReactElement | null {
  const { t } = useTranslation('sync');
  const store = useRecordStore();
  const names = useRecordState(({ unreadable }) => unreadable);
  if (names.length === 0) return null;

  async function dismiss(): Promise<void> {
    const sure = await confirm({
      title: t('unreadable.dismissTitle'),
      message: t('unreadable.dismissMessage'),
      action: t('unreadable.remove'),
    });
    if (sure) await store.removeUnreadable();
  }
  return (
    <Section title={t('unreadable.title')}>
      <ProblemCard
        title={names.map(partName).join('\n')}
        reason={t('unreadable.message')}
        actions={[
          {
            label: t('unreadable.saveCopy'),
            onPress: () => saveCopy(store.userId, names).catch(toastError),
          },
          { label: t('unreadable.dismiss'), onPress: () => dismiss().catch(toastError) },
        ]}
      />
    </Section>
  );
}
