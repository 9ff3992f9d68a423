import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RESULT_ICONS } from '@/components/ui/ResultMark';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useToday } from '@/hooks/useToday';
import { shiftDay } from '@/lib/calendar/day';
import { intervalOf, nextBox } from '@/lib/schedule/boxes';
import type { Result } from '@/lib/schedule/session';

/** From the soonest return to the latest. */
const ORDER = ['wrong', 'unsure', 'correct'] as const;

interface Props {
  box: number;
  disabled: boolean;
  onResult(result: Result): void;
}

export function ResultButtons({ box, disabled, onResult }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  return (
    <View style={styles.row}>
      {ORDER.map((result) => {
        const label = t(`common.results.${result}`);
        const when = dates.relative(shiftDay(today, intervalOf(nextBox(box, result))));
        const tint = { borderColor: colors[result], backgroundColor: colors[`${result}Soft`] };
        return (
          <Touchable
            key={result}
            label={label}
            accessibilityHint={t('review.returns', { when })}
            disabled={disabled}
            onPress={() => onResult(result)}
            style={[styles.button, tint]}
          >
            <View style={styles.name}>
              <Icon name={RESULT_ICONS[result]} size={18} color={result} />
              <AppText variant="strong" color={result} maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
            </View>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {when}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
