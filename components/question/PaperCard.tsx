import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { colors, radius, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

/** More tools than this fit a narrow window only without their icons. */
const FEW_TOOLS = 3;

/** Something on white paper, above a strip of what can be done to it. */
export function PaperCard({ tools, children }: { tools: ButtonProps[]; children: ReactNode }) {
  const isCrowded = useWindowSize().isNarrow && tools.length > FEW_TOOLS;
  return (
    <View style={styles.card}>
      <View style={styles.paper}>{children}</View>
      <View style={styles.tools}>
        {tools.map(({ icon, ...tool }) => (
          <Button
            key={icon}
            variant="plain"
            icon={isCrowded ? undefined : icon}
            style={styles.tool}
            {...tool}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.raised },
  paper: { padding: space.md, backgroundColor: colors.paper },
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: { flexGrow: 1, paddingHorizontal: space.xs },
});
