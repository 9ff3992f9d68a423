import { useEffect } from 'react';

import type { Quad } from '@/lib/geometry/shapes';
import type { Source } from '@/lib/photos/picture';
import { useLazyFramesQuery } from '@/store/capture-api';

/** None until the search ends, or if it fails. It stops as soon as the learner moves on. */
export function useSuggestedFrames(source: Source): Quad[] {
  const [search, { currentData, originalArgs }] = useLazyFramesQuery();
  useEffect(() => {
    const searching = search(source, true);
    return () => searching.abort();
  }, [search, source]);
  return (originalArgs?.turns === source.turns && currentData) || [];
}
