import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ResultMark } from '@/components/ui/ResultMark';
import { ShareBar } from '@/components/ui/ShareBar';
import { ShortList } from '@/components/ui/ShortList';
import { colors, radius, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { scoreOf, scoresByTag } from '@/lib/paper/score';
import type { PaperItem } from '@/services/papers/papers';

import { ItemSummary } from './ItemSummary';

const TAGS_AT_FIRST = 6;

export function PaperResult({
  items,
  onOpen,
}: {
  items: PaperItem[];
  onOpen(number: number): void;
}) {
  const { t } = useTranslation();
  const { isLandscape } = useWindowSize();
  const score = scoreOf(items);
  const tags = scoresByTag(items);

  return (
    <View style={[styles.stack, isLandscape && styles.columns]}>
      <View style={[styles.stack, isLandscape && styles.side]}>
        <Panel>
          <AppText testID="paper-score" variant="title" centered style={styles.score}>
            {score.correct}
            <AppText variant="title" color="textMuted">{` / ${score.total}`}</AppText>
          </AppText>
          <AppText variant="small" color="textSecondary" centered>
            {t('paper.result.counted', {
              percent: Math.round((100 * score.correct) / score.total),
            })}
          </AppText>
        </Panel>
        {tags.length > 0 && (
          <Panel title={t('paper.result.byTag')}>
            <ShortList items={tags} atFirst={TAGS_AT_FIRST}>
              {({ tag, correct, total }) => (
                <View key={tag} testID="tag-score" style={styles.tag}>
                  <View style={styles.line}>
                    <AppText variant="small" style={styles.fill}>
                      {tag}
                    </AppText>
                    <AppText variant="action">{`${correct} / ${total}`}</AppText>
                  </View>
                  <ShareBar
                    parts={[
                      { share: correct / total, color: 'correct' },
                      { share: 1 - correct / total, color: 'wrong' },
                    ]}
                  />
                </View>
              )}
            </ShortList>
          </Panel>
        )}
      </View>
      <View style={[styles.items, isLandscape && styles.fill]}>
        {items.map(({ question, number, result }) => (
          <View key={question.id} style={[styles.line, styles.item]}>
            <ItemSummary question={question} number={number} onOpen={onOpen} style={styles.fill} />
            {result && <ResultMark result={result} size={36} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  columns: { flexDirection: 'row', gap: space.xl },
  side: { width: '36%' },
  fill: { flex: 1 },
  score: { fontSize: 56, lineHeight: 64 },
  tag: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  items: { gap: space.sm },
  item: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.card },
});
