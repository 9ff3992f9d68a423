import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { colors, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import type { OfferedProblem } from '@/lib/ai/results';
import { useSavedProblemIdsQuery, useSaveProblemMutation } from '@/store/ai-api';

import { ActionRow } from './ActionRow';
import { AnswerPart } from './AnswerPart';

interface Props {
  sourceId: string;
  problems: OfferedProblem[];
}

export function SimilarAnswer({ sourceId, problems }: Props) {
  const { data: savedIds = [] } = useSavedProblemIdsQuery(sourceId);
  return problems.map((problem) => (
    <ProblemCard
      key={problem.id}
      sourceId={sourceId}
      problem={problem}
      isSaved={savedIds.includes(problem.id)}
    />
  ));
}

interface CardProps {
  sourceId: string;
  problem: OfferedProblem;
  isSaved: boolean;
}

function ProblemCard({ sourceId, problem, isSaved }: CardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [showsSolution, setShowsSolution] = useState(false);
  const [saveProblem] = useSaveProblemMutation();
  const [save, isSaving] = useAction(() => saveProblem({ sourceId, problem }).unwrap());

  return (
    <Panel testID="similar-problem" title={problem.title}>
      <RichText text={problem.question} tone="dark" />
      {showsSolution && (
        <View style={styles.solution}>
          <AnswerPart title={t('ai.similar.solution')} text={problem.solution} />
          <AnswerPart color="correct" title={t('ai.answer')} text={problem.answer} />
        </View>
      )}
      <ActionRow>
        <Button
          pill
          icon={showsSolution ? 'eyeOff' : 'eye'}
          label={t(showsSolution ? 'ai.similar.hideSolution' : 'ai.similar.showSolution')}
          onPress={() => setShowsSolution(!showsSolution)}
        />
        {/* It keeps its place once saved, so that a repeated tap does not land on Open. */}
        <Button
          variant={isSaved ? 'secondary' : 'primary'}
          pill
          icon={isSaved ? 'check' : 'add'}
          busy={isSaving}
          disabled={isSaved}
          label={t(isSaved ? 'common.saved' : 'common.save')}
          accessibilityHint={t('ai.similar.saveHint')}
          onPress={save}
        />
        {isSaved && (
          <Button
            pill
            icon="external"
            label={t('ai.similar.open')}
            onPress={() => router.push(`/question/${problem.id}`)}
          />
        )}
      </ActionRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  solution: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
});
