import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radius, space, typography } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above any input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      {label ? (
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText variant="caption" color="wrong" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends TextInputProps, Omit<FieldProps, 'children'> {
  label: string;
  /** The label goes to screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  /** A control inside the box, at the right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Prefer `defaultValue` to `value`: a late render breaks a Korean syllable in the making. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  style,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontWeight: '600' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.wrong },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: space.sm + 2,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 132, maxHeight: 280, textAlignVertical: 'top' },
});
