import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { Question } from '@/services/questions/read-question';

import { Additions } from './Additions';
import { TextSection } from './TextSection';

/** The text of a question that has a photo. */
export function TextPanel({ question, onEdit }: { question: Question; onEdit(): void }) {
  const { t } = useTranslation();
  if (question.text) {
    return (
      <Panel>
        <TextSection isWholePanel question={question} kind="text" onEdit={onEdit} />
      </Panel>
    );
  }
  return (
    <Panel title={t('question.text.text')}>
      <AppText variant="small" color="textSecondary">
        {t('question.text.none')}
      </AppText>
      <Additions
        offers={[{ icon: 'keyboard', label: t('question.text.add.text'), onPress: onEdit }]}
      />
    </Panel>
  );
}
