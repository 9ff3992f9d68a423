import { ForestView } from '@/components/forest/ForestView';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useForestQuery } from '@/store/progress-api';

export default function ForestRoute() {
  const query = useForestQuery(undefined, useWhileFocused());
  return (
    <Screen>
      <Loaded query={query}>{(forest) => <ForestView forest={forest} />}</Loaded>
    </Screen>
  );
}
