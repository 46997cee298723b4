import type { Post } from '@habit/contract/operations/community-shapes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useEditor } from '@/components/use-editor';
import { colors } from '@/constants/tokens';
import { useUser } from '@/data/member';
import type { Shelf } from './cache';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';
import { ReportSheet, type Target } from './ReportSheet';
import type { List } from './use-list';

interface PostListProps {
  shelf: Shelf;
  list: List<Post>;
  onWrite: () => void;
  ref: Ref<FlatList<Post>>;
}

export function PostList({ shelf, list, onWrite, ref }: PostListProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { isModerator } = useUser();
  const reporter = useEditor<Target>();
  const toQueue = (
    <Row
      icon="shield"
      title={t('moderation.title')}
      subtitle={t('moderation.open')}
      trailing={<Icon name="chevron-right" color={colors.textMuted} />}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
  return (
    <>
      <PagedList
        key={shelf}
        ref={ref}
        list={list}
        header={isModerator ? toQueue : undefined}
        draw={(post) => (
          <PostCard
            inList
            post={post}
            onComments={() => navigation.navigate('Post', { id: post.id })}
            onReport={reporter.open}
          />
        )}
        empty={
          <EmptyState
            icon={shelf === 'feed' ? 'users' : 'bookmark'}
            title={t(`${shelf}.empty`)}
            message={t(`${shelf}.emptyMessage`)}
            action={shelf === 'feed' ? { label: t('post.first'), onPress: onWrite } : undefined}
          />
        }
      />
      <ReportSheet key={reporter.key} {...reporter.props} />
    </>
  );
}
