import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/overlay/toast';
import { countCharacters, trimText } from '@/lib/text';
import { useRecentSearches } from '@/state/recentSearches';

const MAX_QUERY_LENGTH = 100;

/** A search runs on submit and not while typing, when the field may hold uncommitted pinyin. */
export function useSearchInput(initialQuery = '') {
  const { t } = useTranslation('listings');
  const { addQuery } = useRecentSearches();
  const [text, setText] = useState(initialQuery);
  const [query, setQuery] = useState(trimText(initialQuery));

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText === '') setQuery('');
  }

  function submitSearch(searchText = text) {
    if (countCharacters(searchText) > MAX_QUERY_LENGTH) {
      showToast(t('search.tooLong', { max: MAX_QUERY_LENGTH }), 'error');
      return;
    }
    const nextQuery = trimText(searchText);
    Keyboard.dismiss();
    setText(searchText);
    setQuery(nextQuery);
    if (nextQuery !== '') addQuery(nextQuery);
  }

  return { text, query, changeText, submitSearch };
}
