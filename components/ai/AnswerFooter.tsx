import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useHasApiKey } from '@/hooks/useApiKey';

interface Props {
  /** 0 is the newest answer. */
  age: number;
  count: number;
  onAge(age: number): void;
  onAskAgain(): void;
}

/** Pages through the stored answers, and asks for another. */
export function AnswerFooter({ age, count, onAge, onAskAgain }: Props) {
  const { t } = useTranslation();
  const hasKey = useHasApiKey();
  return (
    <View style={styles.footer}>
      {count > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevronLeft"
            label={t('ai.earlier')}
            disabled={age === count - 1}
            onPress={() => onAge(age + 1)}
          />
          <AppText variant="small" color="textSecondary">
            {t('ai.position', { position: count - age, total: count })}
          </AppText>
          <IconButton
            icon="chevronRight"
            label={t('ai.later')}
            disabled={age === 0}
            onPress={() => onAge(age - 1)}
          />
        </View>
      )}
      {hasKey === false && (
        <AppText variant="caption" color="textMuted">
          {t('ai.errors.noKey')}
        </AppText>
      )}
      <Button pill icon="retry" label={t('ai.askAgain')} disabled={!hasKey} onPress={onAskAgain} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
  },
  pager: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});
