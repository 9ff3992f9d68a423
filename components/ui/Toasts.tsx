import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, size, space } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { ToastContext, type ToastAction, type Toaster } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

type Notice = { message: string; action?: ToastAction } | { error: unknown };

const GLANCE_MS = 3000;
const READ_MS = 8000;
/** Under the tab bar or the screen's header, where the keyboard cannot hide it. */
const TOP_OFFSET = 84;

/** Shows one toast at a time, above its children. */
export function Toasts({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<Notice | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      show: (message, action) => setNotice({ message, action }),
      showError: (error) => setNotice({ error }),
    }),
    [],
  );
  return (
    <ToastContext value={toaster}>
      {children}
      {notice && <Toast notice={notice} onGone={setNotice} />}
    </ToastContext>
  );
}

function Toast({ notice, onGone }: { notice: Notice; onGone(notice: null): void }) {
  const { top } = useSafeAreaInsets();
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
    <View style={[styles.layer, { top: top + TOP_OFFSET }]}>
      <View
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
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
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  passive: { pointerEvents: 'none' },
  withAction: { paddingRight: space.xs },
  message: { flexShrink: 1, paddingVertical: space.md },
});
