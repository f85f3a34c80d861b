import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DiarySearchResults } from '@/components/diary/diary-search-results';
import { AppTextInput } from '@/components/ui/app-text-input';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { parseDiarySearch } from '@core/diary/diary-search';

const SEARCH_DEBOUNCE_MS = 250;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-border bg-surface pl-4">
      <Icon name="search-outline" size={18} color="textMuted" />
      <AppTextInput
        autoFocus
        autoCapitalize="none"
        enterKeyHint="search"
        label={t('diary.search.label')}
        placeholder={t('diary.search.label')}
        value={value}
        onChangeText={onChange}
        className="min-h-11 min-w-0 flex-1"
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={t('diary.search.clear')}
          onPress={() => onChange('')}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close-circle" size={18} color="textMuted" />
        </Pressable>
      )}
    </View>
  );
}

export function DiarySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const keywords = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const search = useMemo(() => parseDiarySearch(keywords), [keywords]);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={<SearchField value={text} onChange={setText} />} />}
    >
      {search ? (
        <DiarySearchResults key={search.terms.join()} search={search} />
      ) : (
        <View>
          <EmptyState
            icon="book-outline"
            title={t('diary.search.promptTitle')}
            message={t('diary.search.promptMessage')}
          />
        </View>
      )}
    </Screen>
  );
}
