import { TodayView } from '@/components/today/TodayView';
import { Welcome } from '@/components/today/Welcome';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useOverviewQuery } from '@/store/progress-api';

export default function TodayRoute() {
  const query = useOverviewQuery(undefined, useWhileFocused());
  return (
    <Screen>
      <Loaded query={query}>
        {(overview) => (overview.isEmpty ? <Welcome /> : <TodayView overview={overview} />)}
      </Loaded>
    </Screen>
  );
}
