import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TranscribeToggle } from '@/components/ai/TranscribeToggle';
import type { Capture } from '@/components/capture/useCapture';
import { useSaveQuestion } from '@/components/capture/useSaveQuestion';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { usePreference } from '@/hooks/usePreference';
import { photosToCome } from '@/lib/capture/draft';
import { addPart } from '@/lib/capture/steps';
import { definePreference } from '@/store/preferences-slice';

import { AnswerFields, FilingFields } from './DetailsFields';
import { LineInput, RichInput } from './FormInputs';
import { Pictures } from './Pictures';
import type { DetailsForm } from './useDetailsForm';

/** Off until the learner turns it on, since it sends the photo to Google. */
const TRANSCRIBE = definePreference('transcribe-on-save', false);

interface Props {
  capture: Capture;
  form: DetailsForm;
  onFinished(): void;
  onCancel(): unknown;
}

export function NewQuestionSheet({ capture, form, onFinished, onCancel }: Props) {
  const { t } = useTranslation();
  const { draft, move } = capture;
  const { question, explanation } = draft;
  const [transcribe, setTranscribe] = usePreference(TRANSCRIBE);
  const [save, isSaving] = useSaveQuestion(capture, form, { transcribe, onFinished });
  const toCome = photosToCome(draft).length;

  const footer = (
    <>
      {toCome > 0 && (
        <AppText variant="caption" color="textMuted" centered>
          {t('details.toCome', { count: toCome })}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label={t('details.saveAndAdd')}
          onPress={() => save('another')}
          style={styles.another}
        />
        <Button
          variant="primary"
          label={t('common.save')}
          busy={isSaving}
          onPress={() => save('finish')}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={t('details.newTitle')}
      closeLabel={t('common.cancel')}
      onClose={onCancel}
      footer={footer}
      renderAside={
        question || explanation
          ? (isBeside) => <Pictures capture={capture} large={isBeside} />
          : undefined
      }
    >
      <LineInput form={form} name="title" />
      {draft.typed && <RichInput form={form} name="text" />}
      <FilingFields form={form} />
      {question && <TranscribeToggle value={transcribe} onChange={setTranscribe} />}
      <AnswerFields form={form}>
        {draft.typed && <RichInput form={form} name="explanationText" />}
        {!explanation && (
          <Button
            icon="camera"
            label={t('details.addExplanation')}
            onPress={() => move(addPart('explanation'))}
          />
        )}
      </AnswerFields>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  another: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 3, minWidth: 112 },
});
