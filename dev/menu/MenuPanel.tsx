import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Scrim } from '@/components/ui/Scrim';
import { colors, size, space } from '@/constants/theme';

import { ClockCard } from './ClockCard';
import { useMenuText } from './menu-text';
import { RemindersCard } from './RemindersCard';
import { SampleCard } from './SampleCard';
import { ShareCard } from './ShareCard';

export function MenuPanel({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const text = useMenuText();
  return (
    <View role="dialog" aria-modal aria-label={text.title} style={StyleSheet.absoluteFill}>
      <Scrim onPress={onClose} />
      <View style={styles.drawer}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading">
            {text.title}
          </AppText>
          <IconButton
            variant="secondary"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView contentContainerStyle={styles.cards}>
          <SampleCard onClose={onClose} />
          <ClockCard />
          <ShareCard onClose={onClose} />
          <RemindersCard onClose={onClose} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    flex: 1,
    maxWidth: size.dialog,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.lg,
  },
  cards: { gap: space.xl, padding: space.lg, paddingTop: 0 },
});
