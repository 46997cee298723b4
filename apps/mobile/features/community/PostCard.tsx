import type { Post } from '@habit/contract/operations/community-shapes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Emoji } from '@/components/Emoji';
import { Inline } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/tokens';
import { Byline } from './Byline';
import { ContentAction } from './ContentAction';
import { MemberText } from './MemberText';
import { PostButton } from './PostButton';
import type { Target } from './ReportSheet';
import { useMark } from './use-mark';

const LINES_IN_A_LIST = 8;
const LOOKS = {
  win: { emoji: '🏆', tone: 'green' },
  reflection: { emoji: '💭', tone: 'blue' },
} as const;

interface PostCardProps {
  post: Post;
  /** In a list, a long text is cut short, and a tap on it leads to the comments. */
  inList?: boolean;
  onComments: () => void;
  onReport: (target: Target) => void;
  onDeleted?: () => void;
}

export function PostCard({ post, inList, onComments, ...actions }: PostCardProps): ReactElement {
  const { t } = useTranslation('community');
  const like = useMark(post, 'liked');
  const bookmark = useMark(post, 'bookmarked');
  const likes = post.likeCount + Number(like.on) - Number(post.liked);
  const { emoji, tone } = LOOKS[post.type];
  return (
    <Card role="article" style={styles.card}>
      <Byline content={post} mark={<Emoji>{emoji}</Emoji>}>
        <Tag tone={tone} label={t(`types.${post.type}`)} />
      </Byline>
      {inList ? (
        <Touchable onPress={onComments} style={styles.text}>
          <MemberText text={post.text} numberOfLines={LINES_IN_A_LIST} />
        </Touchable>
      ) : (
        <MemberText selectable text={post.text} style={styles.text} />
      )}
      <Inline wrap gap="xs" style={styles.controls}>
        <PostButton
          icon="heart"
          label={t(like.on ? 'liked.remove' : 'liked.add', { count: likes })}
          count={likes}
          on={like.on}
          onPress={like.toggle}
        />
        <PostButton
          icon="message-circle"
          label={t('comment.count', { count: post.commentCount })}
          count={post.commentCount}
          onPress={onComments}
        />
        <Inline gap="xs" style={styles.right}>
          <PostButton
            icon="bookmark"
            label={t(bookmark.on ? 'bookmarked.remove' : 'bookmarked.add')}
            on={bookmark.on}
            onPress={bookmark.toggle}
          />
          <ContentAction targetType="post" content={post} {...actions} />
        </Inline>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 6 },
  text: { paddingVertical: space.sm },
  controls: { marginHorizontal: -space.sm },
  right: { marginLeft: 'auto' },
});
