import type { Comment, Post } from '@habit/contract/operations/community-shapes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';
import { Byline } from './Byline';
import { ContentAction } from './ContentAction';
import { MemberText } from './MemberText';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';
import type { Target } from './ReportSheet';
import type { List } from './use-list';

interface ThreadProps {
  post: Post;
  comments: List<Comment>;
  onWrite: () => void;
  onReport: (target: Target) => void;
}

/** A whole post, with its comments below. */
export function Thread({ post, comments, onWrite, onReport }: ThreadProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <PagedList
      list={comments}
      header={
        <Stack gap="lg">
          <PostCard
            post={post}
            onComments={onWrite}
            onReport={onReport}
            onDeleted={navigation.goBack}
          />
          <Section title={t('comment.title')} />
        </Stack>
      }
      draw={(comment) => (
        <Card role="article" style={styles.comment}>
          <Byline content={comment}>
            <ContentAction targetType="comment" content={comment} onReport={onReport} />
          </Byline>
          <MemberText selectable text={comment.text} />
        </Card>
      )}
      empty={<Text color={colors.textSoft}>{t('comment.empty')}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  comment: { gap: space.xs, paddingTop: space.sm, paddingRight: 6 },
});
