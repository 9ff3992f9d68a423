import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuestionActions } from '@/hooks/useQuestionActions';
import type { Question } from '@/services/questions/read-question';

export function KeepOrDelete({ question: { id, archived } }: { question: Question }) {
  const { t } = useTranslation();
  const { setArchived, remove } = useQuestionActions([id], { onDeleted: useGoBack('/library') });
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Button
          icon="archive"
          label={t(archived ? 'question.unarchive' : 'question.archive')}
          onPress={() => setArchived(!archived)}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon="trash"
          label={t('common.delete')}
          onPress={remove}
          style={styles.button}
        />
      </View>
      {!archived && (
        <AppText variant="caption" color="textMuted" centered>
          {t('question.archiveHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
