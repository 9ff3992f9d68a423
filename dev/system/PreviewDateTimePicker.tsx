import { useState, type CSSProperties } from 'react';

import { colors, radius, size, space, typography } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/system/date-time-picker';

export function PreviewDateTimePicker({ label, mode, value, min, onChange }: DateTimePickerProps) {
  // A date passes through invalid values while it is typed, and those stay in the field.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? value ?? ''}
      min={min}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value && target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  height: size.touch,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.control,
  background: colors.tintSoft,
  color: colors.text,
  colorScheme: 'dark',
  font: `${typography.action.fontWeight} ${typography.action.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
