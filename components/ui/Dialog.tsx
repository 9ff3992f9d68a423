import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, radius, size, space } from '@/constants/theme';
import { requiredContext } from '@/hooks/required-context';
import { useBackPress } from '@/hooks/useBackPress';
import { useToast } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Scrim } from './Scrim';

/** Hides the screens from screen readers until the returned function is called. */
export const [CoverContext, useCover] = requiredContext<() => () => void>('Dialog');

/** Draws its children over the whole app, in the root dialog host. */
export function Overlay({ onClose, children }: { onClose?(): void; children: ReactNode }) {
  const cover = useCover();
  useEffect(() => cover(), [cover]);
  useBackPress(() => onClose?.());
  return <Portal>{children}</Portal>;
}

interface Props {
  title: string;
  message?: string;
  /** For Back and a tap outside. Without it, only an action closes the dialog. */
  onClose?(): void;
  actions?: ButtonProps[];
  /** Rendered outside the screen, so without its route. Text fields here are uncontrolled. */
  children?: ReactNode;
}

/** It shows for as long as it is mounted. For a plain yes or no, there is `useConfirm`. */
export function Dialog({ title, message, onClose, actions, children }: Props) {
  const { keepAbove } = useToast();
  useEffect(() => keepAbove(Infinity), [keepAbove]);
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <SafeAreaView style={styles.centre}>
          <Scrim onPress={onClose} />
          <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {message ? (
                <AppText variant="small" color="textSecondary">
                  {message}
                </AppText>
              ) : null}
              {children}
            </ScrollView>
            {actions && (
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.label} style={styles.action} {...action} />
                ))}
              </View>
            )}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: size.sheet,
    flexShrink: 1,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  body: { flexGrow: 0 },
  content: { gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  action: { flexGrow: 1, minWidth: '40%' },
});
