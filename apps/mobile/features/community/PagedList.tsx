import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';
import { Button } from '@/components/Button';
import { listContent } from '@/components/Screen';
import { colors } from '@/constants/tokens';
import { Unloaded } from './Unloaded';
import type { List } from './use-list';

interface PagedListProps<Item> {
  list: List<Item>;
  draw: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

export function PagedList<Item extends { id: string }>({
  list,
  draw,
  empty,
  header,
  ref,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation('community');
  const [pulled, setPulled] = useState(false);
  const { items, offline, error, fetching } = list;
  const loadMore = offline ? undefined : list.loadMore;

  async function pull(): Promise<void> {
    setPulled(true);
    await list.refresh();
    setPulled(false);
  }

  return (
    <FlatList
      ref={ref}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => draw(item)}
      contentContainerStyle={listContent}
      ListHeaderComponent={header}
      ListEmptyComponent={items && !offline && !error ? empty : <Unloaded list={list} />}
      ListFooterComponent={
        loadMore && (
          <Button variant="secondary" label={t('showMore')} busy={fetching} onPress={loadMore} />
        )
      }
      onEndReached={error ? undefined : loadMore}
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colors.text} />
      }
    />
  );
}
