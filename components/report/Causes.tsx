import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { useAction } from '@/hooks/useAction';
import { useStartReview } from '@/hooks/useStartReview';
import type { CauseCount } from '@/lib/report/causes';
import type { Cause } from '@/lib/schedule/session';
import { useLazyQuestionsWithCauseQuery } from '@/store/progress-api';

import { BarRow } from './BarRow';
import { Period } from './Period';

export function Causes({ causes }: { causes: CauseCount[] }) {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const [loadQuestions] = useLazyQuestionsWithCauseQuery();
  const [review] = useAction(async (cause: Cause) =>
    startReview({ kind: 'picked', ids: await loadQuestions(cause).unwrap() }),
  );
  const total = causes.reduce((sum, { count }) => sum + count, 0);

  return (
    <Panel title={t('report.causes.title')} action={<Period />}>
      <AppText variant="caption" color="textSecondary">
        {t(total > 0 ? 'report.causes.hint' : 'report.causes.none')}
      </AppText>
      {total > 0 && (
        <View>
          {causes.map(({ cause, count }) => (
            <BarRow
              key={cause}
              testID="cause-bar"
              name={t(`common.causes.${cause}`)}
              counts={t('report.causes.times', { count })}
              share={count / total}
              color="unsure"
              onPress={() => review(cause)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}
