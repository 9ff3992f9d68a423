import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, size } from '@/constants/theme';
import type { Day } from '@/lib/calendar/day';

export const DONE_MARK = '✓';
export const COMING_MARK = '•';

/** A cell is a seventh of the row whatever the system's text size. */
const MOST_TEXT_SCALE = 1.2;

interface Props {
  day: Day;
  label: string;
  done: number;
  coming: number;
  isPast: boolean;
  isSelected: boolean;
  isExam: boolean;
  onOpen(day: Day): void;
}

export const CalendarDay = memo(function CalendarDay(props: Props) {
  const { day, label, done, coming, isPast, isSelected, isExam, onOpen } = props;
  const onWhite = isSelected ? 'onAccent' : null;
  const [mark, count, color] =
    coming > 0
      ? ([COMING_MARK, coming, 'textMuted'] as const)
      : ([DONE_MARK, done, 'correct'] as const);

  return (
    <TouchableRow label={label} onPress={() => onOpen(day)} style={styles.target}>
      <View style={[styles.face, isExam && styles.exam, isSelected && styles.selected]}>
        <AppText
          variant="action"
          color={onWhite ?? (isPast ? 'textMuted' : 'text')}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
        >
          {Number(day.slice(8))}
        </AppText>
        {isExam ? (
          <Icon name="flag" size={14} color={onWhite ?? 'unsure'} />
        ) : (
          <AppText
            variant="micro"
            color={onWhite ?? color}
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
          >
            {count > 0 ? `${mark} ${count}` : '\u00A0'}
          </AppText>
        )}
      </View>
    </TouchableRow>
  );
});

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  face: {
    width: '100%',
    maxWidth: 48,
    minHeight: size.touch,
    maxHeight: 52,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  exam: { borderWidth: 1, borderColor: colors.unsure, backgroundColor: colors.unsureSoft },
  selected: { backgroundColor: colors.accent },
});
