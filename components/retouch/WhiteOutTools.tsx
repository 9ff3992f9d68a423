import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';

/** In screen points, so that zooming in makes the brush finer. */
export const BRUSH_WIDTHS = { thin: 10, medium: 24, thick: 48 } as const;
const BRUSHES = ['thin', 'medium', 'thick'] as const;
const KINDS = ['brush', 'box'] as const;

export interface Tool {
  kind: (typeof KINDS)[number];
  brush: (typeof BRUSHES)[number];
}

interface Props {
  /** Whether the chosen tool is in use, and so shows as chosen. */
  isActive: boolean;
  tool: Tool;
  onChange(tool: Tool): void;
}

export function WhiteOutTools({ isActive, tool, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.tools}>
      <View role="radiogroup" aria-label={t('retouch.whiteOut')} style={styles.tools}>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            icon={kind}
            label={t(`retouch.${kind}`)}
            selected={isActive && tool.kind === kind}
            onPress={() => onChange({ ...tool, kind })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('retouch.brushWidth')} style={styles.widths}>
        {BRUSHES.map((brush) => {
          const selected = isActive && tool.kind === 'brush' && tool.brush === brush;
          const width = 4 + BRUSH_WIDTHS[brush] / 3;
          return (
            <Touchable
              key={brush}
              role="radio"
              aria-checked={selected}
              label={t(`retouch.widths.${brush}`)}
              onPress={() => onChange({ kind: 'brush', brush })}
              style={[styles.centred, styles.target]}
            >
              <View style={[styles.centred, styles.ring, selected && styles.chosen]}>
                <View style={[styles.tip, { width, height: width }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  widths: { flexDirection: 'row' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: size.touch, height: size.touch },
  ring: { width: 36, height: 36, borderRadius: radius.pill, backgroundColor: colors.raised },
  chosen: { borderWidth: 2, borderColor: colors.accent },
  tip: { borderRadius: radius.pill, backgroundColor: colors.text },
});
