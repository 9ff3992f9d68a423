import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dot } from '@/components/ui/Dot';
import { colors, pens, radius } from '@/constants/theme';

import { ToolButton, ToolGroup } from './ToolButton';
import { PEN_COLORS, TOOL_KINDS, TOOL_SIZES, useWritingTools, type Tool } from './useWritingTools';

const DOT_SIZES = { fine: 4, medium: 8, bold: 13 };

export function Swatch({ color }: Pick<Tool, 'color'>) {
  return <View style={[styles.swatch, { backgroundColor: pens[color] }]} />;
}

export const KindChoice = memo(function KindChoice() {
  const { t } = useTranslation();
  const { tool, changeTool } = useWritingTools();
  return (
    <ToolGroup label={t('ink.tool')}>
      {TOOL_KINDS.map((kind) => (
        <ToolButton
          key={kind}
          role="radio"
          icon={kind}
          label={t(`ink.kinds.${kind}`)}
          checked={kind === tool.kind}
          onPress={() => changeTool({ kind })}
        />
      ))}
    </ToolGroup>
  );
});

export const ColorAndSizeChoice = memo(function ColorAndSizeChoice() {
  const { t } = useTranslation();
  const { tool, changeTool } = useWritingTools();
  return (
    <>
      <ToolGroup label={t('ink.color')}>
        {PEN_COLORS.map((color) => (
          <ToolButton
            key={color}
            role="radio"
            label={t(`ink.colors.${color}`)}
            checked={tool.kind === 'pen' && color === tool.color}
            onPress={() => changeTool({ color, kind: 'pen' })}
          >
            <Swatch color={color} />
          </ToolButton>
        ))}
      </ToolGroup>
      <ToolGroup label={t('ink.size')}>
        {TOOL_SIZES.map((size) => (
          <ToolButton
            key={size}
            role="radio"
            label={t(`ink.sizes.${size}`)}
            checked={size === tool.size}
            onPress={() => changeTool({ size })}
          >
            <Dot size={DOT_SIZES[size]} color={colors.text} />
          </ToolButton>
        ))}
      </ToolGroup>
    </>
  );
});

const styles = StyleSheet.create({
  swatch: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
});
