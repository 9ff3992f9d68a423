import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmContext, type Confirm, type Confirmation } from '@/hooks/useConfirm';

import { CoverContext, Dialog } from './Dialog';

type Pending = Confirmation & { resolve(confirmed: boolean): void };

/** Draws every dialog, above its children. */
export function DialogHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [covers, setCovers] = useState(0);
  const [pending, setPending] = useState<Pending | null>(null);

  const cover = useCallback(() => {
    setCovers((count) => count + 1);
    return () => setCovers((count) => count - 1);
  }, []);

  const confirm = useCallback<Confirm>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setPending((replaced) => {
        replaced?.resolve(false);
        return { ...confirmation, resolve };
      }),
    );
  }, []);

  function answer(confirmed: boolean) {
    pending?.resolve(confirmed);
    setPending(null);
  }

  return (
    <CoverContext value={cover}>
      <ConfirmContext value={confirm}>
        <PortalProvider>
          <View aria-hidden={covers > 0} collapsable={false} style={styles.screens}>
            {children}
          </View>
          {pending && (
            <Dialog
              title={pending.title}
              message={pending.message}
              onClose={() => answer(false)}
              actions={[
                { label: pending.cancelLabel ?? t('common.cancel'), onPress: () => answer(false) },
                {
                  label: pending.confirmLabel,
                  variant: pending.destructive ? 'danger' : 'primary',
                  onPress: () => answer(true),
                },
              ]}
            />
          )}
        </PortalProvider>
      </ConfirmContext>
    </CoverContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
