import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';

const DOUBLE_TAP_MS = 400;

/** An action bar that has just replaced another, and must not take the rest of a double tap. */
export function StepBar({ children }: { children: ReactNode }) {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <ActionBar>{children}</ActionBar>
      {isNew && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
