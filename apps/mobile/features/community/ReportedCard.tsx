import { reviewItem } from '@habit/contract/client';
import type { QueueStatus, ReportedItem } from '@habit/contract/operations/community-shapes';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Inline, Stack } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { toast, toastError } from '@/components/Toast';
import { Byline } from './Byline';
import { keys } from './cache';
import { MemberText } from './MemberText';
import { useCache } from './use-cache';
import { useChange } from './use-change';

interface ReportedCardProps {
  item: ReportedItem;
  status: QueueStatus;
}

export function ReportedCard({ item, status }: ReportedCardProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const cache = useCache();
  const change = useChange();
  const isThis = ({ id }: { id: string }): boolean => id === item.id;
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (hidden: boolean) =>
      change(reviewItem(item.targetType, item.id, { hidden }), hidden ? isThis : undefined),
    onSuccess(_, hidden) {
      cache.drop(isThis, keys.queue(status));
      toast(t(hidden ? 'moderation.nowHidden' : 'moderation.nowVisible'));
    },
    onError: toastError,
  });
  const deciding = (hidden: boolean): Omit<ButtonProps, 'label'> => ({
    compact: true,
    busy: isPending && variables === hidden,
    disabled: isPending && variables !== hidden,
    onPress: () => mutate(hidden),
    style: styles.button,
  });
  return (
    <Card role="article">
      <Inline wrap>
        <Tag label={t(`moderation.targets.${item.targetType}`)} />
        <Tag
          tone={item.hidden ? 'orange' : 'blue'}
          label={t(item.hidden ? 'moderation.isHidden' : 'moderation.isVisible')}
        />
      </Inline>
      <Byline content={item} />
      <MemberText selectable text={item.text} />
      <Stack gap="xs">
        {[...new Set(item.reasons)].map((reason) => (
          <Notice
            key={reason}
            icon="flag"
            message={t('moderation.reason', {
              reason,
              count: item.reasons.filter((each) => each === reason).length,
            })}
          />
        ))}
      </Stack>
      <Inline wrap>
        <Button
          variant="secondary"
          icon="eye"
          label={t(item.hidden ? 'common:restore' : 'moderation.keep')}
          {...deciding(false)}
        />
        {status === 'waiting' && (
          <Button
            variant="danger"
            icon="eye-off"
            label={t(item.hidden ? 'moderation.keepHidden' : 'moderation.hide')}
            {...deciding(true)}
          />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
