import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { Card } from '@/services/questions/cards';

import { CardPicture } from './CardPicture';
import type { DescribeCard } from './useDescribeCard';

interface Props {
  card: Card;
  describe: DescribeCard;
  onPress(card: Card): void;
  onLongPress?(card: Card): void;
  /** Leave it out where cards are not being selected. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const QuestionCard = memo(function QuestionCard({
  card,
  describe,
  onPress,
  onLongPress,
  selected,
  style,
  testID,
}: Props) {
  const { color, due, hint } = describe(card);
  return (
    <TouchableRow
      testID={testID}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={card.title}
      accessibilityHint={hint}
      onPress={() => onPress(card)}
      onLongPress={onLongPress && (() => onLongPress(card))}
      style={[styles.card, { borderColor: selected ? colors.accent : color }, style]}
    >
      <CardPicture card={card} style={styles.picture}>
        {card.scope ? (
          <Badge label={card.scope} color="text" dotColor={color} style={styles.scope} />
        ) : null}
      </CardPicture>
      {selected !== undefined && (
        <View style={[styles.tick, selected && styles.ticked]}>
          {selected && <Icon name="check" size={18} color="accent" />}
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="action" numberOfLines={2}>
          {card.title}
        </AppText>
        <View style={styles.facts}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.due}>
            {due}
          </AppText>
          {card.chronic && <Icon name="chronic" size={16} color="wrong" />}
          {card.wrongStreakTotal > 0 && (
            <AppText variant="caption" color={card.chronic ? 'wrong' : 'textMuted'}>
              {`✕ ${card.wrongStreakTotal}`}
            </AppText>
          )}
        </View>
      </View>
    </TouchableRow>
  );
});

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  picture: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  scope: { alignSelf: 'flex-start', maxWidth: '78%', margin: 2, marginBottom: space.xs },
  tick: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPaperMuted,
    backgroundColor: colors.paper,
  },
  ticked: { borderColor: colors.onPaper, backgroundColor: colors.onPaper },
  caption: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  due: { flex: 1 },
});
