import { StyleSheet, View } from 'react-native';

import type { Line, Span } from '@/lib/text/blocks';
import { wordsOf } from '@/lib/text/words';

import { Maths } from './Maths';
import { Run } from './Run';
import type { TypeStyle } from './type-style';

/**
 * A line with maths wraps as a row of words. A view inside a native text cannot hang below the
 * baseline or make its line taller, so fractions would float and overlap there.
 */
export function TextLine({ line, type }: { line: Line; type: TypeStyle }) {
  const draw = (span: Span, key: number) =>
    span.kind === 'maths' ? (
      <Maths key={key} tex={span.tex} type={type} />
    ) : (
      <Run key={key} type={type} emphasis={span}>
        {span.text}
      </Run>
    );

  if (line.every((span) => span.kind === 'text')) return <Run type={type}>{line.map(draw)}</Run>;
  return (
    <View accessible style={[styles.row, styles.wrapping]}>
      {wordsOf(line).map((word, index) =>
        word.length === 1 && word[0] ? (
          draw(word[0], index)
        ) : (
          <View key={index} style={styles.row}>
            {word.map(draw)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
});
