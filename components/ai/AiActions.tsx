import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { useHasApiKey } from '@/hooks/useApiKey';
import { answerQuery, type AiRequest } from '@/lib/ai/request';
import type { Question } from '@/services/questions/read-question';
import { useStoredAnswersQuery } from '@/store/ai-api';

import { ActionRow, ActionTile } from './ActionRow';
import { SuggestedTags } from './SuggestedTags';
import { TranscribeButton, TranscribeStatus } from './TranscribeQuestion';

const ACTIONS = [
  { kind: 'explain', icon: 'sparkles' },
  { kind: 'similar', icon: 'shuffle' },
] as const;

interface Props {
  question: Question;
  onOpen(request: AiRequest): void;
}

export function AiActions({ question, onOpen }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasKey = useHasApiKey();

  return (
    <Panel title={t('ai.title')}>
      <ActionRow>
        {ACTIONS.map(({ kind, icon }) => (
          <ActionTile
            key={kind}
            icon={icon}
            label={t(`ai.${kind}.action`)}
            disabled={!hasKey}
            onPress={() => onOpen({ kind })}
          />
        ))}
        <TranscribeButton question={question} disabled={!hasKey} />
      </ActionRow>
      {hasKey === false &&
        ACTIONS.map(({ kind }) => (
          <EarlierAnswers key={kind} kind={kind} question={question} onOpen={onOpen} />
        ))}
      {hasKey === false && (
        <Banner
          icon="key"
          message={t('ai.errors.noKey')}
          action={{
            label: t('ai.key.add'),
            onPress: () => router.dismissTo('/settings?focus=key'),
          }}
        />
      )}
      {hasKey && <TranscribeStatus question={question} />}
      <SuggestedTags question={question} />
    </Panel>
  );
}

/** Answers that are already in the notebook stay readable without a key. */
function EarlierAnswers({ question, kind, onOpen }: Props & { kind: 'explain' | 'similar' }) {
  const { t } = useTranslation();
  const { data: answers } = useStoredAnswersQuery(answerQuery(question.id, { kind }));
  if (!answers?.length) return null;
  return (
    <Button pill icon="restore" label={t(`ai.${kind}.earlier`)} onPress={() => onOpen({ kind })} />
  );
}
