import type { Post } from '@habit/contract/operations/community-shapes';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { useEditor } from '@/components/use-editor';
import type { Shelf } from '@/features/community/cache';
import { ListNotice } from '@/features/community/ListNotice';
import { useShelf } from '@/features/community/lists';
import { PostList } from '@/features/community/PostList';
import { PostSheet } from '@/features/community/PostSheet';
import { RefreshButton } from '@/features/community/RefreshButton';

const SHELVES: Shelf[] = ['feed', 'bookmarks'];

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const [shelf, setShelf] = useState<Shelf>('feed');
  const list = useShelf(shelf);
  const scroller = useRef<FlatList<Post>>(null);
  const writer = useEditor<string>();
  const toTop = (): void => scroller.current?.scrollToOffset({ offset: 0, animated: false });

  function showNewPost(): void {
    setShelf('feed');
    toTop();
  }

  const pinned = (
    <>
      <Segments
        label={t('filter')}
        options={SHELVES.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={shelf}
        onChange={setShelf}
      />
      <ListNotice list={list} />
    </>
  );
  return (
    <Screen
      wash
      ownScroll
      leading="menu"
      title={t('common:screens.Community')}
      trailing={<RefreshButton list={list} onPress={toTop} />}
      pinned={pinned}
      add={list.offline ? undefined : { label: t('post.add'), onPress: writer.open }}
    >
      <PostList ref={scroller} shelf={shelf} list={list} onWrite={writer.open} />
      <PostSheet key={writer.key} offline={list.offline} onPosted={showNewPost} {...writer.props} />
    </Screen>
  );
}
