import { useLocalSearchParams } from 'expo-router';

import { Comparison } from '@/components/history/Comparison';
import { WithQuestion } from '@/components/question/WithQuestion';

export default function CompareRoute() {
  const { id, session } = useLocalSearchParams<{ id: string; session?: string }>();
  return (
    <WithQuestion id={id}>
      {(question) => <Comparison question={question} sessionId={session} />}
    </WithQuestion>
  );
}
