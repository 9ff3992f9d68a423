import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/theme';
import { useScopeColor } from '@/hooks/useScopeColor';
import type { Question } from '@/services/questions/read-question';
import { useQuestionQuery } from '@/store/questions-api';

export function QuestionFacts({ question }: { question: Question }) {
  const { t } = useTranslation();
  const scopeColor = useScopeColor();
  const { scope, category, level, cause, tags, sourceQuestionId } = question;
  const source = useQuestionQuery(sourceQuestionId ?? skipToken).currentData;
  return (
    <View style={styles.facts}>
      {scope ? <Badge label={scope} color="text" dotColor={scopeColor(scope)} /> : null}
      <Badge label={t(`common.categories.${category}`)} />
      <Badge label={t('common.level', { level })} />
      {cause && <Badge icon="flag" label={t(`common.causes.${cause}`)} />}
      {tags.map((tag) => (
        <Badge key={tag} icon="tag" label={tag} />
      ))}
      {source && (
        <Chip
          trailingIcon="chevronRight"
          label={t('question.source', { title: source.title })}
          onPress={() => router.push(`/question/${source.id}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
