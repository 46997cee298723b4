import { listBlocks, unblockMember } from '@habit/contract/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { toastError } from '@/components/Toast';
import { keys } from './cache';
import { useChange } from './use-change';
import { useList } from './use-list';

export function CommunitySettings(): ReactElement | null {
  const { t } = useTranslation('community');
  const change = useChange();
  const { items, fetching, loadMore } = useList({ queryKey: keys.blocks, read: listBlocks });
  if (!items?.length) return null;
  return (
    <Section title={t('block.list')}>
      {items.map(({ id, name }) => (
        <Row
          key={id}
          icon="slash"
          title={name ?? t('nameless')}
          actions={
            <Button
              compact
              variant="link"
              label={t('block.undo')}
              aria-label={t('block.undoNamed', { name: name ?? t('nameless') })}
              onPress={() => change(unblockMember(id)).catch(toastError)}
            />
          }
        />
      ))}
      {loadMore && (
        <Button variant="secondary" label={t('showMore')} busy={fetching} onPress={loadMore} />
      )}
    </Section>
  );
}
