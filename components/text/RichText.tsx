import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { typography } from '@/constants/theme';
import { parseText } from '@/lib/text/parse-text';

import { Blocks } from './Blocks';
import { typeStyle, type Tone } from './type-style';

interface Props {
  text: string;
  tone: Tone;
  fontSize?: number;
  /**
   * For a sheet of paper: the system's text size is ignored, so that ink stays on its words, and
   * what is too wide shrinks, since it cannot be scrolled.
   */
  fixed?: boolean;
}

/** Light Markdown with typeset maths. Nothing in the text can load or run anything. */
export const RichText = memo(function RichText({
  text,
  tone,
  fontSize = typography.body.fontSize,
  fixed = false,
}: Props) {
  const { fontScale } = useWindowDimensions();
  const blocks = useMemo(() => parseText(text), [text]);
  const em = fixed ? fontSize : fontSize * fontScale;
  return <Blocks blocks={blocks} type={typeStyle(tone, em, fixed)} />;
});
