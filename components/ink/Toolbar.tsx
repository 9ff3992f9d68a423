import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';
import { useToast } from '@/hooks/useToast';
import type { Ink } from '@/lib/ink/ink';

import { ColorAndSizeChoice, KindChoice, Swatch } from './TipChoices';
import { ToolButton, ToolGroup } from './ToolButton';
import { useInkFact } from './useInkFact';
import { useWritingTools } from './useWritingTools';

interface Props {
  ink: Ink;
  /** Folds colour, width and Clear into a tray. */
  isCompact: boolean;
}

export const Toolbar = memo(function Toolbar({ ink, isCompact }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { tool, fingerWrites, setFingerWrites } = useWritingTools();
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const isEmpty = useInkFact(ink, 'isEmpty');
  const canUndo = useInkFact(ink, 'canUndo');
  const canRedo = useInkFact(ink, 'canRedo');

  useEffect(() => {
    if (isTrayOpen) return ink.live.listen(() => setIsTrayOpen(false));
  }, [ink, isTrayOpen]);

  function switchFinger() {
    setFingerWrites(!fingerWrites);
    toast.show(t(fingerWrites ? 'ink.fingerOff' : 'ink.fingerOn'));
  }

  const clear = (
    <ToolButton
      icon="trash"
      label={t('ink.clear')}
      disabled={isEmpty}
      onPress={() => ink.clear()}
    />
  );

  return (
    <View role="toolbar" aria-label={t('ink.toolbar')} style={styles.row}>
      <KindChoice />
      {isCompact ? (
        <ToolGroup>
          <ToolButton
            label={t('ink.tray')}
            aria-expanded={isTrayOpen}
            onPress={() => setIsTrayOpen(!isTrayOpen)}
          >
            <Swatch color={tool.color} />
          </ToolButton>
        </ToolGroup>
      ) : (
        <ColorAndSizeChoice />
      )}
      <ToolGroup>
        <ToolButton
          icon="undo"
          label={t('common.undo')}
          disabled={!canUndo}
          onPress={() => ink.undo()}
        />
        <ToolButton
          icon="redo"
          label={t('common.redo')}
          disabled={!canRedo}
          onPress={() => ink.redo()}
        />
        {!isCompact && clear}
      </ToolGroup>
      <ToolGroup>
        <ToolButton
          role="switch"
          icon="finger"
          label={t('ink.fingerWrites')}
          checked={fingerWrites}
          onPress={switchFinger}
        />
      </ToolGroup>
      {isCompact && isTrayOpen && (
        <View style={[styles.row, styles.tray]}>
          <ColorAndSizeChoice />
          <ToolGroup>{clear}</ToolGroup>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  tray: {
    position: 'absolute',
    top: size.touch,
    left: -space.sm,
    right: -space.sm,
    padding: space.sm,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
});
