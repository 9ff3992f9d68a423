import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Panel } from '@/components/ui/Panel';
import { ShortList } from '@/components/ui/ShortList';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import type { Question } from '@/services/questions/read-question';
import type { Session } from '@/services/sessions/results';
import { useSessionsQuery } from '@/store/review-api';

import { SessionRow } from './SessionRow';

export function SessionHistory({ question }: { question: Pick<Question, 'id'> }) {
  const { t } = useTranslation();
  const query = useSessionsQuery(question.id, useWhileFocused());
  const comparison = `/question/${question.id}/compare`;

  const viewing = ({ id }: Session) => ({
    text: t('history.working'),
    icon: 'chevronRight' as const,
    onPress: () => router.navigate(`${comparison}?session=${id}`),
  });

  return (
    <Panel
      title={t('history.title')}
      action={
        <Button
          pill
          icon="compare"
          label={t('history.compare')}
          onPress={() => router.navigate(comparison)}
        />
      }
    >
      <Loaded query={query}>
        {(sessions) =>
          sessions.length === 0 ? (
            <AppText variant="small" color="textSecondary">
              {t('history.empty')}
            </AppText>
          ) : (
            <ShortList items={[...sessions].reverse()} atFirst={5}>
              {(session) => (
                <SessionRow
                  key={session.id}
                  session={session}
                  action={session.hasInk ? viewing(session) : undefined}
                />
              )}
            </ShortList>
          )
        }
      </Loaded>
    </Panel>
  );
}
