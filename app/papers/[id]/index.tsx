import { Redirect, useLocalSearchParams } from 'expo-router';

import { PaperBuilder } from '@/components/paper/PaperBuilder';
import { WithPaper } from '@/components/paper/WithPaper';

export default function PaperRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithPaper id={id}>
      {({ draft, gradedAt }) =>
        gradedAt === null ? (
          <PaperBuilder initial={draft} />
        ) : (
          <Redirect href={`/papers/${id}/grade`} />
        )
      }
    </WithPaper>
  );
}
