import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { onSystemEvent } from '@/dev/system/system-events';
import { useToast } from '@/hooks/useToast';

import { useMenuText } from './menu-text';
import { MenuPanel } from './MenuPanel';

/** Any larger, and it would reach a control at the edge of a phone's screen. */
const CORNER = 24;

export function DevMenu() {
  const text = useMenuText();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => onSystemEvent('opened-settings', () => setIsOpen(true)), []);
  useEffect(
    () => onSystemEvent('returned-to-sender', () => toast.show(text.returned)),
    [text, toast],
  );

  if (isOpen) return <MenuPanel onClose={() => setIsOpen(false)} />;
  return (
    <TouchableRow label={text.title} onPress={() => setIsOpen(true)} style={styles.corner}>
      <Icon name="flash" size={14} />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: CORNER,
    height: CORNER,
    justifyContent: 'flex-end',
    padding: 3,
    borderTopRightRadius: CORNER,
    backgroundColor: colors.border,
  },
});
