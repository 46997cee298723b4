import { listReported } from '@habit/contract/client';
import type { QueueStatus } from '@habit/contract/operations/community-shapes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { keys } from './cache';
import { ListNotice } from './ListNotice';
import { PagedList } from './PagedList';
import { RefreshButton } from './RefreshButton';
import { ReportedCard } from './ReportedCard';
import { useList } from './use-list';

const STATUSES: QueueStatus[] = ['waiting', 'hidden'];

export function ModerationQueue(): ReactElement {
  const { t } = useTranslation('community');
  const [status, setStatus] = useState<QueueStatus>('waiting');
  const list = useList({
    queryKey: keys.queue(status),
    read: (query, options) => listReported({ ...query, status }, options),
  });
  const pinned = (
    <>
      <Segments
        label={t('moderation.filter')}
        options={STATUSES.map((value) => ({ value, label: t(`moderation.${value}.title`) }))}
        value={status}
        onChange={setStatus}
      />
      <ListNotice list={list} />
    </>
  );
  return (
    <Screen
      ownScroll
      title={t('moderation.title')}
      trailing={<RefreshButton list={list} />}
      pinned={pinned}
    >
      <PagedList
        key={status}
        list={list}
        draw={(item) => <ReportedCard item={item} status={status} />}
        empty={
          <EmptyState
            icon="shield"
            title={t(`moderation.${status}.empty`)}
            message={t(`moderation.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
