import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, size, space } from '@/constants/theme';
import { useBackPress } from '@/hooks/useBackPress';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToastClearance } from '@/hooks/useToastClearance';
import { useWindowSize } from '@/hooks/useWindowSize';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Scrim } from './Scrim';

const FULL_HEIGHT = ['100%'];
/** From this width the aside stands beside the sheet, which then takes at most its share. */
const BESIDE = { width: 720, share: 0.58 };
const SLIDE = { duration: 180 };

interface Props {
  title: string;
  /** The learner wants it closed. It stays if it is still mounted once this has finished. */
  onClose(): unknown;
  closeLabel?: string;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Stands beside the sheet in a wide window, and leads its content otherwise. */
  renderAside?(isBeside: boolean): ReactNode;
  children: ReactNode;
}

/** A full-height sheet whose content scrolls. Mount it last in a screen that is not a tab. */
export function Sheet({ title, onClose, closeLabel, footer, renderAside, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, isPhone, isLandscape } = useWindowSize();
  const sheet = useRef<BottomSheet>(null);
  const [footerSize, measureFooter] = useMeasuredSize();
  const hasRisen = useRef(false);
  useBackPress(onClose, useIsFocused());
  useToastClearance(footerSize?.height);

  async function handleSwipedDown() {
    await onClose();
    sheet.current?.expand();
  }

  const isBeside = renderAside !== undefined && isLandscape && width >= BESIDE.width;
  const spare = width - Math.min(size.sheet, isBeside ? width * BESIDE.share : width);
  const marginLeft = isBeside ? spare - Math.max(right, space.xl) : spare / 2;
  const sides = { paddingHorizontal: isPhone ? space.lg : space.xl };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, isBeside && styles.backdrop]}
    >
      {isBeside ? (
        <ScrollView
          style={[styles.aside, { top, bottom, left, width: marginLeft - left }]}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.asideContent, sides]}
        >
          {renderAside(true)}
        </ScrollView>
      ) : (
        // A double tap on whatever opened the sheet must not close it again.
        <Scrim onPress={() => hasRisen.current && onClose()} />
      )}
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={FULL_HEIGHT}
        animationConfigs={SLIDE}
        topInset={top + (isPhone ? space.md : space.xxl)}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        enablePanDownToClose
        detached
        onChange={() => (hasRisen.current = true)}
        onClose={handleSwipedDown}
        backgroundComponent={null}
        handleComponent={Grip}
        style={[styles.sheet, { marginLeft, marginRight: spare - marginLeft }]}
      >
        <View style={[styles.header, sides]}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton
            variant="secondary"
            icon="close"
            label={closeLabel ?? t('common.close')}
            onPress={onClose}
          />
        </View>
        <KeyboardAwareScrollView
          bottomOffset={(footerSize?.height ?? 0) + space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, sides, { paddingBottom: bottom + space.xl }]}
        >
          {!isBeside && renderAside?.(false)}
          {children}
        </KeyboardAwareScrollView>
        {footer && (
          <KeyboardStickyView offset={{ opened: bottom }}>
            <View
              onLayout={measureFooter}
              style={[styles.footer, sides, { paddingBottom: bottom + space.md }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </BottomSheet>
    </View>
  );
}

const Grip = () => <View style={styles.grip} />;

const styles = StyleSheet.create({
  /** What lies behind would otherwise show around the aside, and be read as part of it. */
  backdrop: { backgroundColor: colors.editor },
  aside: { position: 'absolute' },
  asideContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.md },
  sheet: {
    backgroundColor: colors.bar,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingBottom: space.md },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
});
