import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TranscribeAllBanner } from '@/components/ai/TranscribeAllBanner';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useStartReview } from '@/hooks/useStartReview';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Card } from '@/services/questions/cards';
import { selectSavedCount } from '@/store/library-slice';

import { QuestionBrowser } from './QuestionBrowser';
import { SelectionBar } from './SelectionBar';
import { useLibrary } from './useLibrary';

const BANNER = <TranscribeAllBanner />;

const openQuestion = ({ id }: Card) => router.navigate(`/question/${id}`);

/** It starts afresh after a save, so that no search or scroll position hides the new question. */
export const LibraryScreen = () => <Library key={useAppSelector(selectSavedCount)} />;

function Library() {
  const { t } = useTranslation();
  const clearance = useBottomClearance(true);
  const startReview = useStartReview();
  const { query, selectedIds, changeQuery, select, toggle } = useLibrary();

  const review = () =>
    startReview(
      selectedIds?.size
        ? { kind: 'picked', ids: [...selectedIds] }
        : { kind: 'matching', ...query },
    );

  return (
    <Screen
      scroll="none"
      footer={
        selectedIds && <SelectionBar query={query} selectedIds={selectedIds} onChange={select} />
      }
    >
      <QuestionBrowser
        query={query}
        onQueryChange={changeQuery}
        selectedIds={selectedIds}
        onPress={selectedIds ? toggle : openQuestion}
        onLongPress={toggle}
        bottomPadding={selectedIds ? space.sm : clearance}
        header={BANNER}
        tools={<Tools isSelecting={selectedIds !== undefined} onSelect={select} />}
        renderActions={(total) => (
          <Button
            variant="primary"
            pill
            label={t(selectedIds?.size ? 'library.reviewSelected' : 'library.reviewThese')}
            disabled={total === 0}
            onPress={review}
          />
        )}
      />
    </Screen>
  );
}

interface ToolsProps {
  isSelecting: boolean;
  onSelect(ids: ReadonlySet<string> | undefined): void;
}

const Tools = memo(function Tools({ isSelecting, onSelect }: ToolsProps) {
  const { t } = useTranslation();
  const Tool = useWindowSize().isNarrow ? IconButton : Button;
  return (
    <>
      <Tool
        variant="secondary"
        icon={isSelecting ? 'check' : 'select'}
        label={t(isSelecting ? 'common.done' : 'library.select')}
        onPress={() => onSelect(isSelecting ? undefined : new Set())}
      />
      <Tool
        variant="secondary"
        icon="paper"
        label={t('library.papers')}
        onPress={() => router.navigate('/papers')}
      />
    </>
  );
});
