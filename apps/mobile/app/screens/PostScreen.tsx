import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useEditor } from '@/components/use-editor';
import { CommentSheet } from '@/features/community/CommentSheet';
import { ListNotice } from '@/features/community/ListNotice';
import { useThread } from '@/features/community/lists';
import { RefreshButton } from '@/features/community/RefreshButton';
import { ReportSheet, type Target } from '@/features/community/ReportSheet';
import { Thread } from '@/features/community/Thread';
import { Unloaded } from '@/features/community/Unloaded';
import { backToTabs, type ScreenProps } from '../routes';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation('community');
  const { id } = route.params;
  const { posts, comments } = useThread(id);
  const writer = useEditor<string>();
  const reporter = useEditor<Target>();
  const post = posts.items?.[0];
  const toFeed = {
    label: t('post.toFeed'),
    onPress: () => backToTabs('Community'),
  };
  const write = { label: t('comment.add'), disabled: posts.offline, onPress: writer.open };
  return (
    <Screen
      ownScroll
      title={t('post.title')}
      trailing={<RefreshButton list={comments} />}
      pinned={(posts.offline || posts.error) && <ListNotice list={posts} />}
      footer={post && <Button icon="message-circle" {...write} />}
    >
      {post ? (
        <Thread post={post} comments={comments} onWrite={writer.open} onReport={reporter.open} />
      ) : posts.items ? (
        <EmptyState
          icon="eye-off"
          title={t('post.gone')}
          message={t('post.goneMessage')}
          action={toFeed}
        />
      ) : (
        <Unloaded list={posts} />
      )}
      <CommentSheet key={writer.key} postId={id} offline={posts.offline} {...writer.props} />
      <ReportSheet key={reporter.key} {...reporter.props} />
    </Screen>
  );
}
