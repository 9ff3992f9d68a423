import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { colors, radius, space } from '@/constants/theme';

import { PrintProgress } from './PrintProgress';
import { StepBar } from './StepBar';
import { usePrinting } from './usePrinting';

interface Props {
  makeJob: Parameters<typeof usePrinting>[0];
  /** Stands before the two ways to print. */
  first: ButtonProps;
}

export function PrintBar({ makeJob, first }: Props) {
  const { progress, print, savePdf } = usePrinting(makeJob);
  return (
    <View>
      <PrintProgress progress={progress} style={styles.progress} />
      <StepBar>
        <Button pill {...first} />
        <Button pill {...savePdf} />
        <Button pill {...print} />
      </StepBar>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    width: 300,
    marginBottom: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
});
