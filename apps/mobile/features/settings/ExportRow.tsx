import { exportCheckIns, exportEverything } from '@habit/contract/client';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { confirm } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { toastError } from '@/components/Toast';
import { colors } from '@/constants/tokens';
import { isUnreachable } from '@/data/api-errors';
import { useMemberData, type MemberData } from '@/data/member-context';
import { useToday } from '@/data/today';
import { downloadBytes } from '@/data/transfers';
import { files } from '@/device/files';
import { countSendable } from '@/features/account/unsent-work';
import { uploadWaitingImages } from '@/features/goals/waiting-images';

const FORMATS = {
  json: {
    icon: 'archive',
    name: 'habit-dashboard',
    type: 'application/json',
    request: exportEverything,
  },
  csv: { icon: 'grid', name: 'check-ins', type: 'text/csv', request: exportCheckIns },
} as const;

/** Resolves with how many changes and images are still on this device alone. */
async function sendUnsent({ store, sync }: MemberData): Promise<number> {
  // Whatever stops an upload, the count says what the export would lack.
  if (await sync.syncNow()) await Promise.allSettled([uploadWaitingImages(store.userId)]);
  return countSendable(store);
}

export function ExportRow({ format }: { format: keyof typeof FORMATS }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const member = useMemberData();
  const today = useToday();
  const { icon, name, type, request } = FORMATS[format];
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const count = await sendUnsent(member);
      const { failure } = member.sync.status.getState();
      if (isUnreachable(failure)) throw failure;
      const wanted =
        count === 0 ||
        (await confirm({
          title: t('export.incompleteTitle'),
          message: t('export.incomplete', { count }),
          action: t('export.anyway'),
        }));
      if (wanted)
        await files.offer(
          `${name}-${today}.${format}`,
          type,
          await downloadBytes(member.store.userId, request),
        );
    },
    onError: toastError,
  });
  return (
    <Row
      icon={icon}
      title={t(`export.${format}`)}
      subtitle={t(`export.${format}Hint`)}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        ) : (
          <Icon name="download" color={colors.textMuted} />
        )
      }
      onPress={() => !isPending && mutate()}
    />
  );
}
