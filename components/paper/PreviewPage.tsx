import type { ReactNode } from 'react';
import { Fragment } from 'react';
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
  const half = (PAGE.columnGap / 2) * scale;
  return (
    <View style={[styles.columns, { minHeight: page.height * scale }]}>
      {page.columns.map((column, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.rule, { marginHorizontal: half }]} />}
          <View style={styles.column}>
            {column.map((question) => (
              <Fragment key={question.id}>
                <Numbered number={question.number} scale={scale}>
                  <PreviewContent content={question.content} scale={scale} />
                </Numbered>
                <View
                  style={[
                    styles.space,
                    {
                      minHeight: question.space * SPACE_RANGE.least * scale,
                      maxHeight: Math.max(size.touch, question.space * SPACE_RANGE.most * scale),
                    },
                  ]}
                >
                  {renderControl(question)}
                </View>
              </Fragment>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  rule: { width: StyleSheet.hairlineWidth, backgroundColor: colors.onPaperMuted },
  space: { flexGrow: 1, alignItems: 'flex-end' },
});
