import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { size, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { clamp } from '@/lib/geometry/shapes';
import type { CornerFault } from '@/lib/photos/corners';

interface Props {
  tapCount: number;
  fault: CornerFault | null;
  hasFrames: boolean;
  onClearTaps(): void;
}

/** What to do next. Its height is fixed, so a longer hint never moves the photo under the finger. */
export function CropHint({ tapCount, fault, hasFrames, onClearTaps }: Props) {
  const { t } = useTranslation();
  const { isPhone, fontScale } = useWindowSize();
  const isTapping = tapCount > 0;
  return (
    <View style={[styles.hint, { height: size.touch * clamp(fontScale, 1, 2) }]}>
      <AppText
        variant={isPhone ? 'caption' : 'small'}
        role="status"
        color={fault && !isTapping ? 'wrong' : 'textSecondary'}
        centered
        style={styles.words}
      >
        {isTapping
          ? t('capture.crop.tapMore', { count: 4 - tapCount })
          : t(`capture.crop.${fault ?? (hasFrames ? 'hintWithFrames' : 'hint')}`)}
      </AppText>
      {isTapping && <Chip label={t('capture.crop.startOver')} onPress={onClearTaps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1 },
});
