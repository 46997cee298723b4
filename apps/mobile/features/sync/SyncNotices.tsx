import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { toastError } from '@/components/Toast';
import { useRecordState, useRecordStore } from '@/data/records';
import { useNewRelease } from '@/device/release';
import { recordName } from './record-name';
import { useOverLimit, useRefused } from './use-sync-state';

/** Only what needs the user. A new release is offered here because no form is open on Home. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { drafts } = useRecordStore();
  const refused = useRefused().length;
  const overLimit = useOverLimit();
  const damaged = useRecordState(({ unreadable }) => unreadable.length > 0);
  const openRelease = useNewRelease(({ open }) => open);
  const messages = [
    refused > 0 && t('refused.notice', { count: refused }),
    overLimit[0] &&
      t('overLimit.notice', { count: overLimit.length, name: recordName(overLimit[0].record) }),
    damaged && t('unreadable.notice'),
  ].filter((message) => typeof message === 'string');
  const review = { label: t('review'), onPress: () => navigation.navigate('Sync') };
  return (
    <>
      {messages.map((message) => (
        <Notice
          key={message}
          icon="alert-triangle"
          tone="orange"
          message={message}
          action={review}
        />
      ))}
      {openRelease && (
        <Notice
          icon="download"
          tone="blue"
          message={t('newRelease')}
          action={{
            label: t('update'),
            onPress: () => drafts.flush().then(openRelease, toastError),
          }}
        />
      )}
    </>
  );
}
