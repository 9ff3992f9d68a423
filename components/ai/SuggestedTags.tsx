import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { tagsToOffer } from '@/lib/ai/transcript-rules';
import type { Question } from '@/services/questions/read-question';
import { useSuggestedTagsQuery } from '@/store/ai-api';
import { useUpdateQuestionMutation } from '@/store/questions-api';

/** Tags decide the report, so the AI only offers them. */
export function SuggestedTags({ question: { id, tags } }: { question: Question }) {
  const { t } = useTranslation();
  const { data: suggested = [] } = useSuggestedTagsQuery(id);
  const [updateQuestion] = useUpdateQuestionMutation();
  const [add] = useAction((tag: string) =>
    updateQuestion({ id, changes: { tags: [...tags, tag] } }).unwrap(),
  );

  const offered = tagsToOffer(suggested, tags);
  if (offered.length === 0) return null;
  return (
    <Field label={t('ai.transcribe.suggestedTags')}>
      <ChipRow>
        {offered.map((tag) => (
          <Chip
            key={tag}
            icon="add"
            text={tag}
            label={t('ai.transcribe.addTag', { tag })}
            onPress={() => add(tag)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
