import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, size } from '@/constants/theme';
import { PAGE, SPACE_RANGE } from '@/lib/paper/page';
import type { Page, Placed } from '@/lib/paper/paginate';

import { Numbered, PreviewContent, type Scaled } from './PreviewParts';

interface Props extends Scaled {
  page: Page;
  /** A control that stands in a question's answer space, and is not printed. */
  renderControl(question: Placed): ReactNode;
}

export function PreviewPage({ page, scale, renderControl }: Props) {
  const rule = [styles.rule, { marginHorizontal: (PAGE.columnGap / 2) * scale }];

  function renderQuestion(question: Placed) {
    const minHeight = question.space * SPACE_RANGE.least * scale;
    const maxHeight = Math.max(size.touch, question.space * SPACE_RANGE.most * scale);
    return (
      <Fragment key={question.id}>
        <Numbered number={question.number} scale={scale}>
          <PreviewContent content={question.content} scale={scale} />
        </Numbered>
        <View style={[styles.space, { minHeight, maxHeight }]}>{renderControl(question)}</View>
      </Fragment>
    );
  }

  return (
    <View style={{ minHeight: page.height * scale, gap: PAGE.gap * scale }}>
      {page.bands.map((band, place) => (
        <View
          key={place}
          style={[
            styles.band,
            { minHeight: (band.height - PAGE.gap) * scale },
            band === page.bands.at(-1) && styles.lastBand,
          ]}
        >
          {band.columns.map((column, index) => (
            <Fragment key={index}>
              {index > 0 && <View style={rule} />}
              <View style={styles.column}>{column.map(renderQuestion)}</View>
            </Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row' },
  lastBand: { flexGrow: 1 },
  column: { flex: 1 },
  rule: { width: StyleSheet.hairlineWidth, backgroundColor: colors.onPaperMuted },
  space: { flexGrow: 1, alignItems: 'flex-end' },
});
