import { useMemo, useState } from 'react';

import type { Card } from '@/services/questions/cards';
import type { QuestionQuery } from '@/services/questions/find-questions';

interface LibraryState {
  query: QuestionQuery;
  /** Undefined unless cards are being selected. */
  selectedIds?: ReadonlySet<string>;
}

/** What Library shows and what is selected in it. The functions never change. */
export function useLibrary() {
  const [state, setState] = useState<LibraryState>({ query: { filter: {}, sort: 'newest' } });

  const actions = useMemo(
    () => ({
      changeQuery: (update: (query: QuestionQuery) => QuestionQuery) =>
        setState((before) => {
          const query = update(before.query);
          // An action must not reach cards that the new filter hides.
          const isStale = before.selectedIds?.size && query.filter !== before.query.filter;
          return { query, selectedIds: isStale ? new Set() : before.selectedIds };
        }),
      select: (selectedIds: LibraryState['selectedIds']) =>
        setState(({ query }) => ({ query, selectedIds })),
      toggle: ({ id }: Card) =>
        setState(({ query, selectedIds: before }) => {
          const selectedIds = new Set(before);
          if (!selectedIds.delete(id)) selectedIds.add(id);
          return { query, selectedIds };
        }),
    }),
    [],
  );

  return { ...state, ...actions };
}
