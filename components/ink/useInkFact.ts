import { useSyncExternalStore } from 'react';

import type { Ink } from '@/lib/ink/ink';

/** Renders again only when the fact changes, which few strokes make it do. */
export const useInkFact = (ink: Ink, fact: 'isEmpty' | 'isFull' | 'canUndo' | 'canRedo') =>
  useSyncExternalStore(ink.edited.listen, () => ink[fact]);
