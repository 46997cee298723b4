import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { HistoryList } from '@/features/history/HistoryList';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);
  const clear = query !== '' && (
    <IconButton bare icon="x" label={t('clear')} onPress={() => setQuery('')} />
  );
  const search = (
    <TextField
      label={t('search')}
      labelHidden
      placeholder={t('search')}
      value={query}
      onChangeText={setQuery}
      returnKeyType="search"
      autoCorrect={false}
      trailing={clear}
    />
  );
  return (
    <Screen title={t('common:screens.History')} pinned={search} ownScroll>
      <HistoryList query={searched} />
    </Screen>
  );
}
