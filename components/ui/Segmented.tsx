import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { TouchableRow } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** One choice among a few short options. */
export function Segmented<Value>({ label, options, value, onChange, style }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <TouchableRow
            key={option.label}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <AppText variant="action" color={selected ? 'onAccent' : 'textSecondary'} centered>
                {option.label}
              </AppText>
            </View>
          </TouchableRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.tintSoft },
  target: { flexGrow: 1, flexShrink: 1, minWidth: size.touch, minHeight: size.touch, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm + 2,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.accent },
});
