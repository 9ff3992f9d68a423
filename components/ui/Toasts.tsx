import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, size, space } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { ToastContext, type ToastAction, type Toaster } from '@/hooks/useToast';
import { useWindowSize } from '@/hooks/useWindowSize';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

type Notice = { message: string; action?: ToastAction } | { error: unknown };

const GLANCE_MS = 3000;
const READ_MS = 8000;
/** Clears the floating Add button, or one row of controls. */
const LEAST_CLEARANCE = size.addButton + space.lg;

/** Shows one toast at a time, above its children. */
export function Toasts({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<Notice | null>(null);
  const [bars, setBars] = useState<{ height: number }[]>([]);
  const toaster = useMemo<Toaster>(
    () => ({
      show: (message, action) => setNotice({ message, action }),
      showError: (error) => setNotice({ error }),
      keepAbove(height) {
        const bar = { height };
        setBars((others) => [...others, bar]);
        return () => setBars((all) => all.filter((other) => other !== bar));
      },
    }),
    [],
  );
  const clearance = Math.max(LEAST_CLEARANCE, ...bars.map(({ height }) => height));
  return (
    <ToastContext value={toaster}>
      {children}
      {notice && <Toast notice={notice} clearance={clearance} onGone={setNotice} />}
    </ToastContext>
  );
}

interface ToastProps {
  notice: Notice;
  clearance: number;
  onGone(notice: null): void;
}

function Toast({ notice, clearance, onGone }: ToastProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isAtTop = clearance > useWindowSize().height / 2;
  const errorText = useErrorText();
  const isError = 'error' in notice;
  const { message, action } = isError ? { message: errorText(notice.error), action: null } : notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const isBrief = !isError && !action && message.length < 40;
    const timer = setTimeout(() => onGone(null), isBrief ? GLANCE_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [action, isError, message, notice, onGone]);

  return (
    <View
      style={[
        styles.layer,
        isAtTop ? { top: top + space.sm } : { top, bottom: bottom + clearance + space.lg },
      ]}
    >
      <KeyboardStickyView
        enabled={!isAtTop}
        offset={{ opened: bottom }}
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, action ? styles.withAction : styles.passive]}
      >
        {isError && <Icon name="warning" color="wrong" />}
        <AppText variant="small" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="plain"
            pill
            label={action.label}
            onPress={() => {
              onGone(null);
              action.onPress();
            }}
          />
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: size.sheet,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.tint,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  passive: { pointerEvents: 'none' },
  withAction: { paddingRight: space.xs },
  message: { flexShrink: 1, paddingVertical: space.md },
});
