import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Loading } from '@/components/ui/Loaded';
import { colors, space } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToast } from '@/hooks/useToast';
import { printsEitherWay, type Solution } from '@/lib/paper/content';
import type { LaidOutPaper } from '@/lib/paper/documents';
import { toggled } from '@/lib/paper/draft';
import { contentWidth, PAGE, PAGE_SIZES } from '@/lib/paper/page';
import type { Page, Placed } from '@/lib/paper/paginate';
import { layOutPaper } from '@/services/printing/print-jobs';

import type { DraftProps } from './PaperOptions';
import { PreviewPage } from './PreviewPage';
import { PreviewHeader } from './PreviewParts';
import { PreviewSolution } from './PreviewSolution';
import { SourceSwitch } from './SourceSwitch';

export const PaperPreview = memo(function PaperPreview({ draft, questions, onChange }: DraftProps) {
  const { t } = useTranslation();
  const app = useApp();
  const { showError } = useToast();
  const [room, measure] = useMeasuredSize();
  const [paper, setPaper] = useState<LaidOutPaper>();

  useEffect(() => {
    let isCurrent = true;
    layOutPaper(app, draft, questions).then((laidOut) => isCurrent && setPaper(laidOut), showError);
    return () => void (isCurrent = false);
  }, [app, draft, questions, showError]);

  const { pages = [], solutions = [] } = paper ?? {};
  const scale = (room?.width ?? 0) / PAGE_SIZES[draft.layout.pageSize].width;
  const margin = PAGE.margin * scale;

  // How many pages the answers take is known only once they are printed.
  const outOf = solutions.length > 0 ? '' : ` / ${pages.length}`;

  function renderControl(placed: Placed) {
    const canSwitch = questions.some(
      (question) => question.id === placed.id && printsEitherWay(question),
    );
    const toggle = () => onChange({ photoIds: toggled(draft.photoIds, placed.id) });
    const width = contentWidth(draft.layout.pageSize, placed.columns) * scale;
    return (
      <SourceSwitch
        question={placed}
        columnWidth={width}
        onSwitch={canSwitch ? toggle : undefined}
      />
    );
  }

  const caption = (text: ReactNode) => (
    <AppText variant="caption" color="textMuted" centered style={styles.caption}>
      {text}
    </AppText>
  );

  const renderPage = (page: Page, index: number) => (
    <View testID="preview-page">
      <View style={[styles.sheet, { padding: margin }]}>
        {index === 0 && (
          <PreviewHeader title={draft.title} count={questions.length} scale={scale} />
        )}
        <PreviewPage page={page} scale={scale} renderControl={renderControl} />
      </View>
      {caption(page.runsOn ? t('paper.preview.runsOn') : `${index + 1}${outOf}`)}
    </View>
  );

  // The printer breaks the answers into pages, so here they are one long sheet.
  const renderSolution = (solution: Solution, index: number) => (
    <View
      style={[
        styles.sheet,
        { paddingHorizontal: margin },
        index === 0 && { paddingTop: margin },
        index === solutions.length - 1 && { paddingBottom: margin, marginBottom: space.xl },
      ]}
    >
      {index === 0 && <PreviewHeader title={t('paper.sheet.solutions')} scale={scale} />}
      <PreviewSolution solution={solution} number={index + 1} scale={scale} />
    </View>
  );

  return (
    <View testID="paper-preview" style={styles.preview} onLayout={measure}>
      {room && paper ? (
        <FlatList<Page | Solution>
          role="region"
          aria-label={t('paper.preview.title')}
          tabIndex={0}
          data={[...pages, ...solutions]}
          initialNumToRender={1}
          maxToRenderPerBatch={2}
          windowSize={3}
          renderItem={({ item, index }) =>
            'bands' in item ? renderPage(item, index) : renderSolution(item, index - pages.length)
          }
        />
      ) : (
        <Loading />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { flex: 1 },
  sheet: { backgroundColor: colors.paper },
  caption: { paddingTop: space.sm, paddingBottom: space.lg },
});
