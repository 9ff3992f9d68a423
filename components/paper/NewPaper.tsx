import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/ui/Loaded';
import { useApp } from '@/hooks/useApp';
import { useDates } from '@/hooks/useDates';
import { useToday } from '@/hooks/useToday';
import { PAPER_LIMIT, type PaperDraft } from '@/lib/paper/draft';
import type { QuickPick } from '@/services/papers/picks';
import { useQuickPickQuery } from '@/store/papers-api';

import { PaperBuilder } from './PaperBuilder';
import { useLastLayout } from './useLastLayout';

interface Props {
  ids: string[];
  from?: QuickPick;
}

export function NewPaper({ ids, from }: Props) {
  const { t } = useTranslation();
  const { newId } = useApp();
  const date = useDates().format(useToday(), 'day');
  const [layout] = useLastLayout();
  const [initial] = useState<PaperDraft>(() => ({
    id: newId(),
    title: t(`paper.titles.${from ?? 'plain'}`, { date }),
    layout,
    questionIds: ids.slice(0, PAPER_LIMIT),
    photoIds: [],
  }));

  function notice() {
    if (ids.length > PAPER_LIMIT) return t('paper.pick.firstOnly', { limit: PAPER_LIMIT });
    return from && ids.length === 0 ? t(`paper.quick.${from}.none`) : undefined;
  }

  return <PaperBuilder isNew initial={initial} notice={notice()} />;
}

export function QuickPaper({ from }: { from: QuickPick }) {
  const query = useQuickPickQuery(from);
  return <Loaded query={query}>{(ids) => <NewPaper ids={ids} from={from} />}</Loaded>;
}
