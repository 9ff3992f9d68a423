import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDurationText } from '@/components/review/useDurationText';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ResultMark } from '@/components/ui/ResultMark';
import { TouchableRow } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import type { Session } from '@/services/sessions/results';

interface Props {
  session: Session;
  /** Makes the row a button. `text` and `icon` stand at its end. */
  action?: { text?: string; icon?: IconName; hint?: string; onPress(): void };
}

export function SessionRow({ session, action }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const durationText = useDurationText();
  const { day, result, origin, durationMs, cause } = session;
  const headline = `${dates.format(day)} · ${t(`common.results.${result}`)}`;
  const facts = [
    t(`common.origins.${origin}`),
    durationMs !== null && durationText(durationMs),
    cause && t(`common.causes.${cause}`),
  ].filter(Boolean);

  const content = (
    <>
      <ResultMark result={result} size={32} />
      <View style={styles.texts}>
        <AppText variant="action">{headline}</AppText>
        <AppText variant="caption" color="textMuted">
          {facts.join(' · ')}
        </AppText>
      </View>
    </>
  );
  if (!action)
    return (
      <View testID="session-row" style={styles.row}>
        {content}
      </View>
    );
  return (
    <TouchableRow
      testID="session-row"
      label={[headline, ...facts, action.text].filter(Boolean).join(', ')}
      accessibilityHint={action.hint}
      onPress={action.onPress}
      style={styles.row}
    >
      {content}
      <View style={styles.end}>
        <AppText variant="caption" color="textSecondary">
          {action.text}
        </AppText>
        {action.icon && <Icon name={action.icon} size={18} color="textSecondary" />}
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  end: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
