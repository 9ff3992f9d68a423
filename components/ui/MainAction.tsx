import { StyleSheet } from 'react-native';

import { useWindowSize } from '@/hooks/useWindowSize';

import { ActionBar } from './ActionBar';
import { Button, type ButtonProps } from './Button';

/** A screen's white button. Mount it in both places: a narrow window shows the footer's alone. */
export function MainAction({ place, ...button }: ButtonProps & { place: 'header' | 'footer' }) {
  const { isNarrow } = useWindowSize();
  if (place === 'header') return !isNarrow && <Button variant="primary" pill {...button} />;
  return (
    isNarrow && (
      <ActionBar>
        <Button variant="primary" pill style={styles.wholeBar} {...button} />
      </ActionBar>
    )
  );
}

const styles = StyleSheet.create({ wholeBar: { flexGrow: 1 } });
