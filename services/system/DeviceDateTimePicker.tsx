import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import DatePicker from 'react-native-date-picker';

import { colors, radius, size, space, typography } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import { dayOf, startOf } from '@/lib/calendar/day';
import { instantOn, timeOfDayAt } from '@/lib/reminders/time-of-day';

import type { DateTimePickerProps } from './date-time-picker';

/** Carries a bare time. No clocks changed on it, so every time of day exists. */
const PLAIN_DAY = '2025-01-15';

const MODES = {
  date: { toDate: startOf, toValue: dayOf },
  time: { toDate: (time: string) => new Date(instantOn(PLAIN_DAY, time)), toValue: timeOfDayAt },
};

export function DeviceDateTimePicker({ label, mode, value, min, onChange }: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const [openAt, setOpenAt] = useState<Date | null>(null);
  const { toDate, toValue } = MODES[mode];
  const shown = value ? formatDate(toDate(value), mode, i18n.language) : t('reminders.choose');

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => setOpenAt(value ? toDate(min && value < min ? min : value) : new Date())}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Text style={styles.value}>{shown}</Text>
      </Pressable>
      {/* Only while open: each mounted picker removes the listeners of all the others. */}
      {openAt && (
        <DatePicker
          modal
          open
          theme="dark"
          mode={mode}
          date={openAt}
          minimumDate={min ? startOf(min) : undefined}
          locale={i18n.language}
          title={label}
          confirmText={t('common.done')}
          cancelText={t('common.cancel')}
          onConfirm={(date) => {
            setOpenAt(null);
            onChange(toValue(date));
          }}
          onCancel={() => setOpenAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.tintSoft,
  },
  pressed: { backgroundColor: colors.tint },
  value: { ...typography.action, color: colors.text },
});
