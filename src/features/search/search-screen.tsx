import { useLingui } from '@lingui/react/macro';
import { startTransition, useCallback, useState, type ReactNode } from 'react';
import { MAX_QUERY_LENGTH } from '@/domain/search/text-search';
import { useLocale } from '@/services/locale';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SearchResults } from './search-results';
import { useLinkedQuery } from './use-linked-query';

export function SearchScreen(): ReactNode {
  const { t } = useLingui();
  const limit = useLocale().formatDigits(MAX_QUERY_LENGTH);
  const [text, setText, onEnd] = useLinkedQuery();
  // A link that brings a query is opened to read results, which a keyboard would cover.
  const [startsEmpty] = useState(text === '');
  const isTooLong = text.length > MAX_QUERY_LENGTH;
  const suggest = useCallback((example: string) => startTransition(() => setText(example)), [setText]);

  return (
    <Screen
      title={t`Search`}
      scroll={false}
      pinned={
        <SearchField
          label={t`Search the Quran`}
          placeholder={t`Words, a surah or 2:255`}
          autoFocus={startsEmpty}
          value={text}
          onChangeText={setText}
          onBlur={onEnd}
          error={isTooLong ? t`That is too long. Search for ${limit} characters at most.` : undefined}
        />
      }
    >
      {!isTooLong && <SearchResults query={text.trim()} onSuggest={suggest} />}
    </Screen>
  );
}
