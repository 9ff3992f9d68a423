import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RetouchEditor } from '@/components/retouch/RetouchEditor';
import { colors } from '@/constants/theme';
import { useBackPress } from '@/hooks/useBackPress';
import { hasReachedDetails, shownSource } from '@/lib/capture/draft';
import { setEdits, stepBack } from '@/lib/capture/steps';
import type { Picture } from '@/lib/photos/picture';
import type { PhotoRole } from '@/lib/questions/kinds';
import { useFlattenedQuery } from '@/store/capture-api';

import { BusyCover } from './BusyCover';
import { CropEditor } from './crop/CropEditor';
import { SourceStep } from './source/SourceStep';
import type { Capture } from './useCapture';

interface Props {
  capture: Capture;
  /** New questions, or one photo of a saved question. */
  purpose: 'new' | PhotoRole;
  notice?: ReactNode;
  onCancel(): void;
  /** The sheet that the steps lead to. */
  children: ReactNode;
}

/** Shows the step that a capture stands at. */
export function PhotoSteps({ capture, purpose, notice, onCancel, children }: Props) {
  const { t } = useTranslation();
  const { draft, move } = capture;
  const { step, role } = draft;
  const source = shownSource(draft);
  const picture = draft[role];

  function goBack() {
    const previous = stepBack(draft);
    if (previous) move(() => previous);
    else onCancel();
  }
  useBackPress(goBack, useIsFocused() && (step === 'source' || step === 'crop'));

  const subject = purpose === 'new' ? role : purpose;
  const title = t(`capture.titles.${picture && !draft.recropping ? 'part' : subject}`);
  const editor = { capture, title, onCancel: goBack };
  return (
    <View style={styles.steps}>
      {step === 'source' && (
        <SourceStep
          {...editor}
          startsQuestions={purpose === 'new' && !hasReachedDetails(draft)}
          notice={draft.sources.length === 0 && !draft.typed && notice}
        />
      )}
      {step === 'crop' && source && <CropEditor key={source.path} {...editor} source={source} />}
      {step === 'retouch' && picture && (
        <RetouchStep capture={capture} picture={picture} onCancel={goBack} />
      )}
      {step === 'details' && children}
    </View>
  );
}

interface RetouchProps extends Pick<Props, 'capture' | 'onCancel'> {
  picture: Picture;
}

function RetouchStep({ capture: { draft, folder, move }, picture, onCancel }: RetouchProps) {
  const { currentData: original } = useFlattenedQuery({ folder, parts: picture.parts });
  if (!original) return <BusyCover />;
  return (
    <RetouchEditor
      path={original}
      edits={picture.edits}
      onDone={(edits) => move(setEdits(draft.role, edits))}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({ steps: { flex: 1, backgroundColor: colors.editor } });
