import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QuestionRow } from '@/components/report/QuestionRow';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { Loaded } from '@/components/ui/Loaded';
import { ResultMark } from '@/components/ui/ResultMark';
import { ShortList } from '@/components/ui/ShortList';
import { useDates } from '@/hooks/useDates';
import { useScopeColor } from '@/hooks/useScopeColor';
import { useToday } from '@/hooks/useToday';
import type { Day } from '@/lib/calendar/day';
import { DAILY_CAP } from '@/lib/schedule/daily-cap';
import { useQuestionsOnDayQuery } from '@/store/progress-api';

interface Props {
  day: Day;
  summary: string;
  wasStudied: boolean;
  onClose(): void;
}

export function DayDialog({ day, summary, wasStudied, onClose }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const colorOf = useScopeColor();
  const query = useQuestionsOnDayQuery(day);
  const nothing = day < useToday() ? 'pastEmpty' : 'comingEmpty';

  function open(id: string) {
    onClose();
    router.navigate(`/question/${id}`);
  }

  return (
    <Dialog
      title={dates.format(day, 'fullDay')}
      message={summary}
      onClose={onClose}
      actions={[{ label: t('common.close'), onPress: onClose }]}
    >
      <Loaded query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <AppText variant="small" color="textMuted">
              {t(`today.calendar.${wasStudied ? 'deleted' : nothing}`)}
            </AppText>
          ) : (
            <ShortList items={entries} atFirst={DAILY_CAP}>
              {({ key, card, result }) => (
                <QuestionRow
                  key={key}
                  card={card}
                  color={colorOf(card.scope)}
                  pictureWidth={88}
                  spoken={result ? t(`common.results.${result}`) : undefined}
                  onPress={() => open(card.id)}
                >
                  {result && <ResultMark result={result} />}
                </QuestionRow>
              )}
            </ShortList>
          )
        }
      </Loaded>
    </Dialog>
  );
}
