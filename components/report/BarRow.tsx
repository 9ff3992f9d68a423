import { StyleSheet, View } from 'react-native';

import { AppText, type ColorName } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ShareBar } from '@/components/ui/ShareBar';
import { TouchableRow } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { percent } from '@/lib/report/weakness';

export interface BarRowProps {
  name: string;
  /** The counts behind the bar, in words. */
  counts: string;
  /** From 0 to 1. */
  share: number;
  color: ColorName;
  rank?: number;
  /** Small print under the bar. */
  detail?: string;
  testID?: string;
  onPress(): void;
}

/** One bar of a chart, which starts a review when it is pressed. */
export function BarRow({ name, counts, share, color, rank, detail, ...rest }: BarRowProps) {
  return (
    <TouchableRow
      label={[name, counts, detail].filter(Boolean).join(', ')}
      style={styles.row}
      {...rest}
    >
      {rank ? (
        <AppText variant="heading" color="textMuted" style={styles.rank}>
          {rank}
        </AppText>
      ) : null}
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant={rank ? 'strong' : 'small'} style={styles.name}>
            {name}
          </AppText>
          <View style={[styles.line, styles.figures]}>
            <AppText variant="caption" color="textMuted">
              {counts}
            </AppText>
            <AppText variant="action" style={styles.percent}>
              {percent(share)}
            </AppText>
          </View>
        </View>
        <ShareBar parts={[{ share, color }]} />
        {detail ? (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevronRight" size={18} color="textMuted" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rank: { minWidth: 22, alignSelf: 'flex-start' },
  body: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexShrink: 1 },
  figures: { flexShrink: 1, marginLeft: 'auto' },
  percent: { minWidth: 34, textAlign: 'right' },
});
