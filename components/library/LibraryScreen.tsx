import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TranscribeAllBanner } from '@/components/ai/TranscribeAllBanner';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { useStartReview } from '@/hooks/useStartReview';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Card } from '@/services/questions/cards';

import { QuestionBrowser } from './QuestionBrowser';
import { SelectionBar } from './SelectionBar';

const openQuestion = ({ id }: Card) => router.navigate(`/question/${id}`);

export function LibraryScreen() {
  const { t } = useTranslation();
  const { isPhone } = useWindowSize();
  const clearance = useBottomClearance(true);
  const startReview = useStartReview();
  const [query, setQuery] = useLibraryQuery();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();

  const toggle = useCallback(({ id }: Card) => {
    setSelectedIds((before) => {
      const ids = new Set(before);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  const Tool = isPhone ? IconButton : Button;
  return (
    <Screen
      scroll="none"
      footer={
        selectedIds && (
          <SelectionBar query={query} selectedIds={selectedIds} onChange={setSelectedIds} />
        )
      }
    >
      <QuestionBrowser
        query={query}
        onQueryChange={(next) => {
          // Otherwise an action would reach cards that the new filter hides.
          if (selectedIds?.size && next.filter !== query.filter) setSelectedIds(new Set());
          setQuery(next);
        }}
        selectedIds={selectedIds}
        onPress={selectedIds ? toggle : openQuestion}
        onLongPress={toggle}
        bottomPadding={selectedIds ? space.sm : clearance}
        header={<TranscribeAllBanner />}
        tools={
          <>
            <Tool
              variant={selectedIds ? 'primary' : 'secondary'}
              icon="select"
              label={t(selectedIds ? 'common.done' : 'library.select')}
              onPress={() => setSelectedIds(selectedIds ? undefined : new Set())}
            />
            <Tool
              variant="secondary"
              icon="paper"
              label={t('library.papers')}
              onPress={() => router.navigate('/papers')}
            />
          </>
        }
        renderActions={(total) => (
          <Button
            variant="primary"
            pill
            label={t('library.reviewThese')}
            disabled={total === 0}
            onPress={() =>
              startReview(
                selectedIds?.size
                  ? { kind: 'picked', ids: [...selectedIds] }
                  : { kind: 'matching', ...query },
              )
            }
          />
        )}
      />
    </Screen>
  );
}
