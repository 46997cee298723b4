import { deleteComment, deletePost } from '@habit/contract/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { toastError } from '@/components/Toast';
import { colors } from '@/constants/tokens';
import { useUser } from '@/data/member';
import type { Target } from './ReportSheet';
import { useChange } from './use-change';

const DELETE = { post: deletePost, comment: deleteComment };

interface ContentActionProps extends Target {
  onReport: (target: Target) => void;
  onDeleted?: () => void;
}

/** Deletes the member's own post or comment; for anyone else's, offers to report or block. */
export function ContentAction({
  targetType,
  content,
  onReport,
  onDeleted,
}: ContentActionProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const change = useChange();
  const own = useUser().id === content.authorId;

  async function remove(): Promise<void> {
    const question = {
      title: t(`${targetType}.deleteTitle`),
      message: t(`${targetType}.deleteMessage`),
      action: t('common:delete'),
    };
    if (!(await confirm(question))) return;
    await change(DELETE[targetType](content.id), ({ id }) => id === content.id);
    onDeleted?.();
  }

  const name = content.authorName ?? t('nameless');
  return (
    <IconButton
      bare
      color={colors.textSoft}
      icon={own ? 'trash-2' : 'flag'}
      label={own ? t(`${targetType}.delete`) : t('report.open', { name })}
      onPress={() => (own ? remove().catch(toastError) : onReport({ targetType, content }))}
    />
  );
}
