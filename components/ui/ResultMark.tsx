import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import type { Result } from '@/lib/schedule/session';

import { Icon, type IconName } from './Icon';

export const RESULT_ICONS: Record<Result, IconName> = {
  correct: 'check',
  wrong: 'close',
  unsure: 'question',
};

/** A result as a shape as well as a colour. */
export function ResultMark({ result, size = 28 }: { result: Result; size?: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`common.results.${result}`)}
      style={[styles.mark, { width: size, height: size, backgroundColor: colors[`${result}Soft`] }]}
    >
      <Icon name={RESULT_ICONS[result]} size={Math.round(size * 0.62)} color={result} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
