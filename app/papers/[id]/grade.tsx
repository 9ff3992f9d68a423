import { useLocalSearchParams } from 'expo-router';

import { Grading } from '@/components/paper/Grading';
import { WithPaper } from '@/components/paper/WithPaper';

export default function GradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithPaper id={id}>{(paper) => <Grading paper={paper} />}</WithPaper>;
}
