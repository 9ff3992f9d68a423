import { useLocalSearchParams } from 'expo-router';

import { QuestionScreen } from '@/components/question/QuestionScreen';
import { WithQuestion } from '@/components/question/WithQuestion';

export default function QuestionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithQuestion key={id} id={id}>
      {(question) => <QuestionScreen question={question} />}
    </WithQuestion>
  );
}
