import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

import { PaperOptions, type DraftProps } from './PaperOptions';
import { PaperPreview } from './PaperPreview';
import { QuestionOrder } from './QuestionOrder';

const SIDE_BY_SIDE_FROM = 740;
const FORM_WIDTHS = { narrow: 330, wide: 400 };

/** The paper's options and order, beside its preview or, in a narrow window, a tap away from it. */
export function PaperSetUp({
  draft,
  questions,
  onChange,
  onPick,
}: DraftProps & { onPick(): void }) {
  const { t } = useTranslation();
  const { width, isLandscape } = useWindowSize();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [showsPreview, setShowsPreview] = useState(false);
  // Typing the title never waits for the pages, nor does the first paint for forty draggable rows.
  const previewed = useDeferredValue(draft);
  const hasPainted = useDeferredValue(true, false);

  const preview = <PaperPreview draft={previewed} questions={questions} onChange={onChange} />;
  const form = (
    <Animated.ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.form}
    >
      <PaperOptions draft={draft} questions={questions} onChange={onChange} />
      {hasPainted && (
        <QuestionOrder
          questions={questions}
          onChange={onChange}
          scroller={scroller}
          onPick={onPick}
        />
      )}
    </Animated.ScrollView>
  );

  if (width >= SIDE_BY_SIDE_FROM) {
    return (
      <View style={styles.sideBySide}>
        <View style={{ width: isLandscape ? FORM_WIDTHS.wide : FORM_WIDTHS.narrow }}>{form}</View>
        {preview}
      </View>
    );
  }
  return (
    <View style={styles.stacked}>
      <Segmented
        label={t('paper.preview.show')}
        options={[
          { value: false, label: t('paper.preview.options') },
          { value: true, label: t('paper.preview.title') },
        ]}
        value={showsPreview}
        onChange={setShowsPreview}
      />
      {showsPreview ? preview : form}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row', gap: space.xl },
  stacked: { flex: 1, gap: space.md },
  form: { gap: space.lg, paddingBottom: space.xl },
});
