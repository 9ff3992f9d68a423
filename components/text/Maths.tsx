import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { METRICS } from '@/lib/text/measure';
import { STROKE_WIDTH } from '@/lib/text/outline';
import { plainFormula } from '@/lib/text/plain-preview';
import { typeset } from '@/lib/text/typeset';

import { Run } from './Run';
import { Sideways } from './Sideways';
import type { TypeStyle } from './type-style';

/** In ems. A narrower formula fits any line, and is spared a scroll view. */
const MAY_OVERFLOW = 8;

interface Props {
  tex: string;
  type: TypeStyle;
  /** On a line of its own. */
  display?: boolean;
}

export function Maths({ tex, type, display = false }: Props) {
  const formula = typeset(tex, display);
  if (!formula) {
    return (
      <Run type={type} emphasis={{ code: true }}>
        {tex}
      </Run>
    );
  }

  const { em, color, fixed } = type;
  const { viewBox, glyphs, bars, strokes, lettering } = formula;
  const [width, height] = [formula.width * em, formula.height * em];
  const marginVertical = METRICS.formulaMargin * em;
  const drawing = (
    <View
      accessible
      role="img"
      aria-label={plainFormula(tex) || tex}
      style={[{ width, height }, fixed && styles.fitted]}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={viewBox}>
        <Path d={glyphs} fill={color} />
        {bars ? <Path d={bars} fill={color} /> : null}
        {strokes ? (
          <Path d={strokes} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} />
        ) : null}
        {lettering.map(({ text, x, y, size: fontSize }, index) => (
          <SvgText key={index} x={x} y={y} fontSize={fontSize} fill={color}>
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
  const Frame = !fixed && (display || formula.width > MAY_OVERFLOW) ? Sideways : View;
  if (display) return <Frame style={{ marginVertical }}>{drawing}</Frame>;
  return (
    <View style={[styles.inline, { width, height, marginVertical }]}>
      {/* A view's baseline is the foot of its first child. */}
      <View style={{ height: (formula.height - formula.depth) * em }} />
      <Frame style={StyleSheet.absoluteFill}>{drawing}</Frame>
    </View>
  );
}

const styles = StyleSheet.create({
  fitted: { alignSelf: 'center', maxWidth: '100%' },
  inline: { flexShrink: 1, maxWidth: '100%' },
});
