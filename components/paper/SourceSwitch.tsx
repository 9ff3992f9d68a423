import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import { isByAi } from '@/lib/paper/content';
import type { Placed } from '@/lib/paper/paginate';

/** The narrowest column that holds both the mark and the action on one line. */
const ROOM_FOR_BOTH = 150;

interface Props {
  question: Placed;
  /** On the screen. */
  columnWidth: number;
  /** Leave it out where there is only one way to print the question. */
  onSwitch?(): void;
}

/** In the preview: marks a question's text as the AI's, and swaps it with its photo. */
export function SourceSwitch({ question: { content, number }, columnWidth, onSwitch }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const byAi = isByAi(content);
  const isText = content.kind === 'text';
  const parts = [
    byAi && t('paper.photos.aiText'),
    onSwitch && t(`paper.photos.${isText ? 'usePhoto' : 'useText'}`),
  ].filter(Boolean);
  const words = parts.join(' · ');
  if (!words) return null;

  const pill = (
    <View style={styles.pill}>
      <Icon name={byAi ? 'sparkles' : isText ? 'image' : 'paper'} size={14} />
      <AppText variant="micro" style={styles.words}>
        {columnWidth < ROOM_FOR_BOTH * fontScale ? parts[0] : words}
      </AppText>
    </View>
  );
  if (!onSwitch) return pill;
  return (
    <TouchableRow
      label={`${t('paper.question', { number })}: ${words}`}
      onPress={onSwitch}
      style={styles.target}
    >
      {pill}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  words: { flexShrink: 1 },
});
