import { useLocalSearchParams } from 'expo-router';

import { NewPaper, QuickPaper } from '@/components/paper/NewPaper';
import { QUICK_PICKS } from '@/services/papers/picks';

export default function NewPaperRoute() {
  const { ids = '', from } = useLocalSearchParams<{ ids?: string; from?: string }>();
  const pick = QUICK_PICKS.find((name) => name === from);
  if (pick) return <QuickPaper from={pick} />;
  return <NewPaper ids={[...new Set(ids.split(',').filter(Boolean))]} />;
}
