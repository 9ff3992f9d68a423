import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CardPicture } from '@/components/library/CardPicture';
import { AppText } from '@/components/ui/AppText';
import { TouchableRow } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { Card } from '@/services/questions/cards';

interface Props {
  card: Card;
  /** Its scope's colour. */
  color: string;
  pictureWidth: number;
  /** What its children show, for a screen reader. */
  spoken?: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** At the right, or under the title where there is no room. */
  children?: ReactNode;
}

export function QuestionRow({
  card,
  color,
  pictureWidth,
  spoken,
  onPress,
  style,
  children,
}: Props) {
  return (
    <TouchableRow
      testID="question-row"
      label={spoken ? `${card.title}, ${spoken}` : card.title}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <CardPicture
        small
        card={card}
        style={[styles.picture, { width: pictureWidth, borderColor: color }]}
      />
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText variant="action" numberOfLines={2}>
            {card.title}
          </AppText>
          {card.scope ? (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {card.scope}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { aspectRatio: 3 / 2, overflow: 'hidden', borderWidth: 2, borderRadius: radius.control },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
