import { Stack, useLocalSearchParams } from 'expo-router';

import { ChangePhoto } from '@/components/capture/ChangePhoto';
import { WithQuestion } from '@/components/question/WithQuestion';

export default function PhotoRoute() {
  const { id, role, action } = useLocalSearchParams<{
    id: string;
    role?: string;
    action?: string;
  }>();
  const change = {
    role: role === 'explanation' ? role : 'question',
    action: action === 'retouch' ? action : 'replace',
  } as const;
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <WithQuestion id={id}>
        {(question) => <ChangePhoto question={question} {...change} />}
      </WithQuestion>
    </>
  );
}
