import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useHasApiKey } from '@/hooks/useApiKey';
import type { Question } from '@/services/questions/read-question';

import { AnswerCard } from './AnswerCard';

export function RevealedAnswer({ question, onExplain }: { question: Question; onExplain(): void }) {
  const { t } = useTranslation();
  const hasKey = useHasApiKey();
  return (
    <View style={styles.answer}>
      <AnswerCard question={question} />
      <View style={styles.help}>
        <Button
          pill
          icon="sparkles"
          label={t('ai.explain.action')}
          disabled={!hasKey}
          onPress={onExplain}
        />
        {hasKey === false && (
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {t('ai.errors.noKey')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.md, padding: space.lg },
  help: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  hint: { flex: 1 },
});
