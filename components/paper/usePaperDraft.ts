import { useCallback, useRef, useState } from 'react';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { PaperDraft } from '@/lib/paper/draft';
import { useSavePaperMutation } from '@/store/papers-api';

/** A paper being set up. Leaving it with unsaved work asks first. */
export function usePaperDraft(initial: PaperDraft, isNew: boolean) {
  const [draft, setDraft] = useState(initial);
  const [isSaved, setIsSaved] = useState(!isNew);
  const [savePaper] = useSavePaperMutation();
  const untouched = useRef(initial);
  useLeaveGuard(() => draft !== untouched.current && draft.questionIds.length > 0);

  const change = useCallback((changes: Partial<PaperDraft>) => {
    setDraft((last) => ({ ...last, ...changes }));
    setIsSaved(false);
  }, []);

  async function save(): Promise<PaperDraft> {
    const saved = await savePaper(draft).unwrap();
    untouched.current = draft;
    setIsSaved(true);
    return saved;
  }

  return { draft, isSaved, change, save };
}
