import { useIsFocused } from 'expo-router';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EditorFrame } from '@/components/ui/EditorFrame';
import { Loaded } from '@/components/ui/Loaded';
import { space } from '@/constants/theme';
import { useBackPress } from '@/hooks/useBackPress';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { NO_EDITS, type PhotoEdits } from '@/lib/photos/photo-edits';
import {
  differs,
  editsOf,
  retouch,
  startRetouching,
  type RetouchAction,
} from '@/lib/retouch/retouching';

import { RetouchStage } from './RetouchStage';
import { useShownPicture } from './useShownPicture';
import { WhiteOutTools, type Tool } from './WhiteOutTools';

const SWITCHES = [
  { name: 'cleanUp', icon: 'hint' },
  { name: 'fadePen', icon: 'pen' },
] as const;

interface Props {
  /** The flattened original, in the file store. */
  path: string;
  edits: PhotoEdits;
  onDone(edits: PhotoEdits): void;
  onCancel(): void;
}

/** Evens out a picture's light and hides the old answer on it. The original is never changed. */
export function RetouchEditor({ path, edits, onDone, onCancel }: Props) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [stage, onLayout] = useMeasuredSize();
  const [state, dispatch] = useReducer(retouch, edits, startRetouching);
  const [tool, setTool] = useState<Tool>({ kind: 'brush', brush: 'medium' });
  const [showsOriginal, setShowsOriginal] = useState(false);
  const shown = showsOriginal ? NO_EDITS : state;
  const picture = useShownPicture(path, shown);

  async function cancel() {
    if (!differs(state, edits) || (await confirmDiscard())) onCancel();
  }
  useBackPress(cancel, useIsFocused());

  function change(action: RetouchAction) {
    setShowsOriginal(false);
    dispatch(action);
  }

  function chooseTool(chosen: Tool) {
    setShowsOriginal(false);
    setTool(chosen);
  }

  const done = (
    <Button
      variant="primary"
      pill
      label={t('common.done')}
      onPress={() => onDone(editsOf(state))}
    />
  );
  return (
    <EditorFrame title={t('retouch.title')} onCancel={cancel} action={done}>
      <View style={[styles.group, styles.tools]}>
        <View style={styles.group}>
          {SWITCHES.map(({ name, icon }) => (
            <Chip
              key={name}
              role="switch"
              icon={state[name] ? 'check' : icon}
              label={t(`retouch.${name}`)}
              selected={state[name]}
              onPress={() => change({ type: 'switch', name })}
            />
          ))}
        </View>
        <WhiteOutTools isActive={!showsOriginal} tool={tool} onChange={chooseTool} />
      </View>

      <View style={styles.stage} onLayout={onLayout}>
        <Loaded query={picture}>
          {(image) =>
            stage && (
              <RetouchStage
                image={image}
                stage={stage}
                covers={shown.covers}
                drawing={state.drawing}
                tool={showsOriginal ? null : tool}
                dispatch={dispatch}
              />
            )
          }
        </Loaded>
      </View>

      <View style={styles.group}>
        <IconButton
          icon="undo"
          label={t('common.undo')}
          disabled={state.covers.length === 0}
          onPress={() => change({ type: 'undo' })}
        />
        <Chip
          role="switch"
          icon="eye"
          label={t('retouch.showOriginal')}
          selected={showsOriginal}
          onPress={() => setShowsOriginal(!showsOriginal)}
        />
        <IconButton
          icon="redo"
          label={t('common.redo')}
          disabled={state.undone.length === 0}
          onPress={() => change({ type: 'redo' })}
        />
      </View>
      <AppText variant="caption" color="textMuted" centered style={styles.hint}>
        {t(`retouch.hints.${showsOriginal ? 'original' : tool.kind}`)}
      </AppText>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  tools: { columnGap: space.xxl, paddingHorizontal: space.sm },
  stage: { flex: 1, marginVertical: space.xs },
  hint: { padding: space.sm, paddingBottom: space.md },
});
