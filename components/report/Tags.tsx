import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Panel } from '@/components/ui/Panel';
import { ShortList } from '@/components/ui/ShortList';
import { useStartReview } from '@/hooks/useStartReview';
import type { CauseCount } from '@/lib/report/causes';
import { SESSIONS_TO_RANK, wrongRate, type TagTally } from '@/lib/report/weakness';
import type { Weakness } from '@/services/report/report';

import { BarRow } from './BarRow';
import { Period } from './Period';

/** What every view of a tag shows, and its review. */
function useTagFacts() {
  const { t } = useTranslation();
  const startReview = useStartReview();
  return ({ name, wrong, total }: TagTally) => ({
    name,
    counts: t('report.wrongOf', { wrong, total }),
    share: wrongRate({ wrong, total }),
    onPress: () => startReview({ kind: 'matching', filter: { tag: name }, sort: 'missed' }),
  });
}

export function Weaknesses({ tags }: { tags: Weakness[] }) {
  const { t } = useTranslation();
  const factsOf = useTagFacts();
  // A line may break between causes, but not inside one.
  const causeText = ({ cause, count }: CauseCount) =>
    `${t(`common.causes.${cause}`)} ${t('report.number', { number: count })}`.replaceAll(
      ' ',
      '\u00A0',
    );
  return (
    <Panel title={t('report.weaknesses.title')} action={<Period />}>
      <AppText variant="caption" color="textSecondary">
        {t(`report.weaknesses.${tags.length > 0 ? 'hint' : 'none'}`, {
          sessions: SESSIONS_TO_RANK,
        })}
      </AppText>
      {tags.map((tag, index) => (
        <BarRow
          key={tag.key}
          testID="weak-tag"
          rank={index + 1}
          color="wrong"
          detail={tag.causes.map(causeText).join('\u00A0· ')}
          {...factsOf(tag)}
        />
      ))}
    </Panel>
  );
}

export function OtherTags({ ranked, unranked }: { ranked: TagTally[]; unranked: TagTally[] }) {
  const { t } = useTranslation();
  const factsOf = useTagFacts();
  return (
    <>
      {ranked.length > 0 && (
        <Panel title={t('report.tags.title')} action={<Period />}>
          <View>
            <ShortList items={ranked} atFirst={8}>
              {(tag) => <BarRow key={tag.key} color="textMuted" {...factsOf(tag)} />}
            </ShortList>
          </View>
        </Panel>
      )}
      {unranked.length > 0 && (
        <Panel title={t('report.tags.unranked')}>
          <AppText variant="caption" color="textSecondary">
            {t('report.tags.unrankedHint', { sessions: SESSIONS_TO_RANK })}
          </AppText>
          <ChipRow>
            <ShortList items={unranked} atFirst={8}>
              {(tag) => {
                const { name, counts, onPress } = factsOf(tag);
                return <Chip key={tag.key} label={`${name} · ${counts}`} onPress={onPress} />;
              }}
            </ShortList>
          </ChipRow>
        </Panel>
      )}
    </>
  );
}
