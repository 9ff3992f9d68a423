import { Platform, type TextStyle } from 'react-native';

import { colors } from '@/constants/theme';
import type { Emphasis } from '@/lib/text/blocks';
import { METRICS } from '@/lib/text/measure';

const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });
export const SERIF = Platform.select({ ios: 'Times New Roman', default: 'serif' });

const TONES = {
  dark: { color: colors.text, rule: colors.textMuted, fontFamily: undefined },
  paper: { color: colors.onPaper, rule: colors.onPaperMuted, fontFamily: undefined },
  /** In the typeface of the printed page. */
  print: { color: colors.onPaper, rule: colors.onPaperMuted, fontFamily: SERIF },
};

export type Tone = keyof typeof TONES;

/** How one text is set. `em` already holds the system's text size, so no part scales again. */
export const typeStyle = (tone: Tone, em: number, fixed: boolean) => ({
  ...TONES[tone],
  em,
  fixed,
});

export type TypeStyle = ReturnType<typeof typeStyle>;

export const textStyle = (
  { color, fontFamily, em }: TypeStyle,
  { bold, italic, code }: Emphasis = {},
): TextStyle => ({
  color,
  fontFamily: code ? MONOSPACE : fontFamily,
  fontSize: code ? em * METRICS.codeSize : em,
  lineHeight: em * METRICS.line,
  fontWeight: bold ? '700' : undefined,
  fontStyle: italic ? 'italic' : undefined,
});
