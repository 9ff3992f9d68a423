import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Capture } from '@/components/capture/useCapture';
import { Icon } from '@/components/ui/Icon';
import { FileImage } from '@/components/ui/StoredImage';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { showPhoto } from '@/lib/capture/steps';

const TILE = 54;

interface Props {
  capture: Capture;
  upright: boolean;
}

/** Every photo of the capture. Those that have given a saved question carry a tick. */
export function PhotoStrip({ capture: { draft, move }, upright }: Props) {
  const { t } = useTranslation();
  const total = draft.sources.length;
  const strip = useRef<ScrollView>(null);

  function revealShown() {
    const before = draft.sources.findIndex(({ path }) => path === draft.shown) - 2;
    const offset = Math.max(0, before) * (TILE + space.sm);
    strip.current?.scrollTo({ [upright ? 'y' : 'x']: offset, animated: false });
  }

  return (
    <ScrollView
      ref={strip}
      onContentSizeChange={revealShown}
      horizontal={!upright}
      role="radiogroup"
      contentContainerStyle={styles.strip}
    >
      {draft.sources.map(({ path }, index) => (
        <TouchableRow
          key={path}
          role="radio"
          aria-checked={path === draft.shown}
          label={t('capture.crop.photoOf', { number: index + 1, total })}
          onPress={() => move(showPhoto(path))}
          style={[styles.photo, path === draft.shown && styles.shown]}
        >
          <FileImage path={path} style={styles.image} />
          {draft.finished.some(({ source }) => source.path === path) && (
            <View style={styles.tick}>
              <Icon name="check" size={14} color="onAccent" />
            </View>
          )}
        </TouchableRow>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'flex-start',
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
  photo: {
    width: TILE,
    height: TILE,
    padding: 3,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  shown: { borderColor: colors.accent },
  image: { flex: 1, borderRadius: radius.control / 2 },
  tick: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.correct,
  },
});
