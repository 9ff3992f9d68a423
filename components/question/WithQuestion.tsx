import type { ReactNode } from 'react';

import { NotFound } from '@/components/app/NotFound';
import { Loaded } from '@/components/ui/Loaded';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import type { Question } from '@/services/questions/read-question';
import { useQuestionQuery } from '@/store/questions-api';

interface Props {
  id: string;
  children(question: Question): ReactNode;
}

/** Loads the question that a route names, or says that it is gone. */
export function WithQuestion({ id, children }: Props) {
  const query = useQuestionQuery(id, useWhileFocused());
  return (
    <Loaded query={query}>
      {(question) => (question ? children(question) : <NotFound what="question" />)}
    </Loaded>
  );
}
