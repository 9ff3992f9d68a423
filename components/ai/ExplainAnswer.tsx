import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { colors, radius, space } from '@/constants/theme';
import type { Explanation } from '@/lib/ai/replies';

import { ActionRow } from './ActionRow';
import { AnswerPart } from './AnswerPart';

/** The hint alone at first, so that the learner can still solve it themselves. */
export function ExplainAnswer({ explanation }: { explanation: Explanation }) {
  const { t } = useTranslation();
  const { hint, steps, answer, takeaway } = explanation;
  const [showsSteps, setShowsSteps] = useState(false);
  const [showsAnswer, setShowsAnswer] = useState(false);
  const offersSteps = steps.length > 0 && !showsSteps;

  return (
    <>
      <Panel>
        <AnswerPart icon="hint" title={t('ai.explain.hint')} text={hint} />
      </Panel>
      {showsSteps && (
        <Panel>
          <AnswerPart icon="pen" title={t('ai.explain.steps')}>
            {steps.map((step, index) => (
              <View key={index} style={styles.step}>
                <View style={styles.number}>
                  <AppText variant="caption" centered>
                    {index + 1}
                  </AppText>
                </View>
                <View style={styles.stepText}>
                  <RichText text={step} tone="dark" />
                </View>
              </View>
            ))}
          </AnswerPart>
        </Panel>
      )}
      {showsAnswer && (
        <Panel style={styles.answer}>
          <AnswerPart icon="check" color="correct" title={t('ai.answer')} text={answer} />
          <AnswerPart icon="flag" title={t('ai.explain.takeaway')} text={takeaway} />
        </Panel>
      )}
      <ActionRow>
        {offersSteps && (
          <Button
            variant="primary"
            pill
            label={t('ai.explain.showSteps')}
            onPress={() => setShowsSteps(true)}
          />
        )}
        {answer !== '' && !showsAnswer && (
          <Button
            variant={offersSteps ? 'secondary' : 'primary'}
            pill
            label={t('ai.explain.showAnswer')}
            onPress={() => setShowsAnswer(true)}
          />
        )}
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, marginTop: space.xs },
  number: {
    minWidth: 26,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.tintSoft,
  },
  stepText: { flex: 1 },
  answer: { gap: space.xl },
});
