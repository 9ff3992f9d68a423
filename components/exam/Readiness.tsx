import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LastLookButton } from '@/components/paper/LastLookButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ShareBar } from '@/components/ui/ShareBar';
import { ShortList } from '@/components/ui/ShortList';
import { space } from '@/constants/theme';
import { SECURE_BOX, STANDINGS, type ScopeReadiness } from '@/lib/exam/readiness';

const COLORS = { secure: 'correct', shaky: 'unsure', new: 'textMuted' } as const;

export function Readiness({ scopes }: { scopes: ScopeReadiness[] }) {
  const { t } = useTranslation();
  if (scopes.length === 0) return null;
  return (
    <Panel title={t('exam.readiness.title')}>
      <AppText variant="caption" color="textSecondary">
        {t('exam.readiness.rule', { box: SECURE_BOX })}
      </AppText>
      <ShortList items={scopes} atFirst={8}>
        {(row) => (
          <View key={row.scope} accessible testID="scope-readiness" style={styles.scope}>
            <View style={styles.line}>
              <AppText variant="small" style={styles.name}>
                {row.scope || t('common.noScope')}
              </AppText>
              <View style={styles.line}>
                {STANDINGS.map((standing) => (
                  <AppText
                    key={standing}
                    variant="caption"
                    color={row[standing] > 0 ? COLORS[standing] : 'textMuted'}
                  >
                    {t(`exam.readiness.${standing}`, { number: row[standing] })}
                  </AppText>
                ))}
              </View>
            </View>
            <ShareBar
              parts={STANDINGS.map((standing) => ({
                share: row[standing] / row.total,
                color: COLORS[standing],
              }))}
            />
          </View>
        )}
      </ShortList>
      <LastLookButton style={styles.lastLook} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  scope: { gap: 6, paddingVertical: 2 },
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  lastLook: { marginTop: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
