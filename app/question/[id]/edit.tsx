import { useLocalSearchParams } from 'expo-router';

import { EditQuestion } from '@/components/capture/EditQuestion';
import { WithQuestion } from '@/components/question/WithQuestion';

export default function EditRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithQuestion id={id}>{(question) => <EditQuestion question={question} />}</WithQuestion>;
}
