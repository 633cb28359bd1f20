import { useMemo, useState } from 'react';

import { normalizeSearchText } from '@courtfolk/functions/domain';

/** Filters `items` to those whose text has every word of the query. `getSearchText` must be stable. */
export function useSearch(items, getSearchText) {
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () => items.map(item => normalizeSearchText(getSearchText(item))),
    [items, getSearchText],
  );
  const queryWords = normalizeSearchText(query).split(' ');
  const results = items.filter((item, index) => queryWords.every(word => searchTexts[index].includes(word)));
  return { query, setQuery, results };
}
