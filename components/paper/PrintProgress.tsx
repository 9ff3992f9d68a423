import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { space } from '@/constants/theme';

interface Props {
  progress: number | null;
  style?: StyleProp<ViewStyle>;
}

export function PrintProgress({ progress, style }: Props) {
  const { t } = useTranslation();
  if (progress === null) return null;
  return (
    <View style={[styles.progress, style]}>
      <AppText variant="caption" color="textSecondary" centered>
        {t('paper.preparing')}
      </AppText>
      <ProgressBar label={t('paper.preparing')} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
});
