import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { ForestPicture } from '@/components/forest/ForestPicture';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { forestMonth } from '@/lib/forest/months';
import { STAGE_STARTS } from '@/lib/forest/stage';

const [, SEED, SPROUT, SAPLING, TREE] = STAGE_STARTS;

/** An illustration, in which the months only choose the species. */
const GROVE = [
  forestMonth('2000-06', SEED),
  forestMonth('2000-07', SPROUT),
  forestMonth('2000-10', SAPLING),
  forestMonth('2000-04', TREE),
  forestMonth('2000-11', TREE),
];

/** What the tab bar, the words and the buttons need of a short window. */
const WORDS_HEIGHT = 290;

/** Today, before the first question. */
export function Welcome() {
  const { t } = useTranslation();
  const { width, height, isPhone, isNarrow } = useWindowSize();
  const pictureHeight = Math.min(330, width * 0.4, Math.max(96, height - WORDS_HEIGHT));
  return (
    <View style={styles.welcome}>
      <ForestPicture trees={GROVE} style={[styles.picture, { height: pictureHeight }]} />
      <AppText variant={isPhone ? 'strong' : 'title'} role="heading" centered>
        {t('today.empty.title')}
      </AppText>
      <AppText
        variant={isPhone ? 'small' : 'body'}
        color="textSecondary"
        centered
        style={styles.message}
      >
        {t('today.empty.message')}
      </AppText>
      <View style={[styles.actions, !isNarrow && styles.inRow]}>
        <Button
          variant="primary"
          icon="camera"
          label={t('today.empty.capture')}
          onPress={() => router.navigate('/capture')}
        />
        <RestoreButton />
      </View>
      <View style={styles.notice}>
        <ReminderBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  picture: { width: '100%', marginBottom: space.md },
  notice: { alignSelf: 'stretch' },
  message: { maxWidth: 520 },
  actions: { gap: space.md, marginVertical: space.lg },
  inRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
