import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { TouchableRow, type TouchableProps } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';

interface Props extends TouchableProps {
  /** Without one, the children show, and being chosen is a ring around them. */
  icon?: IconName;
  checked?: boolean;
}

export function ToolButton({ icon, checked, children, ...rest }: Props) {
  return (
    <TouchableRow aria-checked={checked} style={styles.target} {...rest}>
      <View style={[styles.face, checked && (icon ? styles.filled : styles.ringed)]}>
        {icon ? <Icon name={icon} size={22} color={checked ? 'onAccent' : 'text'} /> : children}
      </View>
    </TouchableRow>
  );
}

/** With a label, its buttons are one choice. */
export function ToolGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.raised },
  target: { width: size.touch, height: size.touch, padding: space.xs },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: colors.accent },
  ringed: { borderWidth: 2, borderColor: colors.accent },
});
