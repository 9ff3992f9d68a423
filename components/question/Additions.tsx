import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { colors, space } from '@/constants/theme';

/** Empty slots, one for each thing that a question could still be given. */
export function Additions({ offers }: { offers: ButtonProps[] }) {
  if (offers.length === 0) return null;
  return (
    <View style={styles.slots}>
      {offers.map((offer) => (
        <Button key={offer.label} style={styles.slot} {...offer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  slot: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: 230,
    borderStyle: 'dashed',
    borderColor: colors.tint,
  },
});
