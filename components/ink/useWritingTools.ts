import { colors, highlighter, pens } from '@/constants/theme';
import { usePreference } from '@/hooks/usePreference';
import type { Tip } from '@/lib/ink/nib';
import { definePreference } from '@/store/preferences-slice';

export const TOOL_KINDS = ['pen', 'highlighter', 'eraser'] as const;
export const PEN_COLORS = ['black', 'red', 'blue'] as const;
export const TOOL_SIZES = ['fine', 'medium', 'bold'] as const;

export interface Tool {
  kind: (typeof TOOL_KINDS)[number];
  color: (typeof PEN_COLORS)[number];
  size: (typeof TOOL_SIZES)[number];
}

const WIDTHS: Record<Tool['kind'], Record<Tool['size'], number>> = {
  pen: { fine: 2.5, medium: 4, bold: 6.5 },
  highlighter: { fine: 20, medium: 32, bold: 48 },
  eraser: { fine: 10, medium: 22, bold: 44 },
};

/** Two hex digits of opacity. */
const SEE_THROUGH = '66';

const TOOL = definePreference<Tool>('tool', { kind: 'pen', color: 'black', size: 'medium' });
/** Null until a stylus has been seen or the learner has chosen. */
const FINGER_WRITES = definePreference<boolean | null>('fingerWrites', null);
const LEFT_HANDED = definePreference('leftHanded', false);

function tipOf({ kind, color, size }: Tool): Tip {
  const tints = {
    pen: pens[color],
    highlighter: highlighter + SEE_THROUGH,
    eraser: colors.textMuted + SEE_THROUGH,
  };
  return { erases: kind === 'eraser', color: tints[kind], width: WIDTHS[kind][size] };
}

/** How the learner writes. Every choice is remembered. */
export function useWritingTools() {
  const [tool, setTool] = usePreference(TOOL);
  const [fingerChoice, setFingerWrites] = usePreference(FINGER_WRITES);
  const [leftHanded, setLeftHanded] = usePreference(LEFT_HANDED);
  return {
    tool,
    tip: tipOf(tool),
    changeTool: (changes: Partial<Tool>) => setTool({ ...tool, ...changes }),
    fingerWrites: fingerChoice ?? true,
    setFingerWrites,
    stylusSeen() {
      if (fingerChoice === null) setFingerWrites(false);
    },
    leftHanded,
    setLeftHanded,
  };
}
