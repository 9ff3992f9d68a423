import type { QuestionQuery } from '@/services/questions/find-questions';
import { librarySlice } from '@/store/library-slice';

import { useAppDispatch, useAppSelector } from './useAppStore';

export function useLibraryQuery() {
  const dispatch = useAppDispatch();
  const query = useAppSelector((state: object) => librarySlice.selectSlice(state));
  return [
    query,
    (next: QuestionQuery) => dispatch(librarySlice.actions.queryChanged(next)),
  ] as const;
}
