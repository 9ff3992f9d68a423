import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

import { Dot } from './Dot';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'disabled' | 'style'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so its target is large. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <View style={[styles.track, value && styles.on]}>
        <Dot size={24} color={value ? colors.onAccent : colors.textMuted} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.tint },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
});
