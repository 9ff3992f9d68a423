import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StoredImage } from '@/components/ui/StoredImage';
import { colors, space } from '@/constants/theme';
import { plainPreview } from '@/lib/text/plain-preview';
import type { Card } from '@/services/questions/cards';

interface Props {
  card: Pick<Card, 'thumbnail' | 'excerpt'>;
  /** For a row, where there is room for less text. */
  small?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Above the question. */
  children?: ReactNode;
}

/** The whole question on white: its thumbnail, or how its text begins. */
export function CardPicture({ card, small, style, children }: Props) {
  return (
    <View style={[styles.paper, style]}>
      {children}
      {card.thumbnail ? (
        <StoredImage name={card.thumbnail} style={styles.image} />
      ) : (
        <AppText
          variant={small ? 'micro' : 'caption'}
          color="onPaper"
          numberOfLines={small ? 4 : 5}
          style={styles.text}
        >
          {plainPreview(card.excerpt ?? '')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', padding: space.xs, backgroundColor: colors.paper },
  image: { flex: 1 },
  text: { marginVertical: 'auto', paddingHorizontal: space.sm },
});
