import { ReportView } from '@/components/report/ReportView';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useReportQuery } from '@/store/progress-api';

export default function ReportRoute() {
  const query = useReportQuery(undefined, useWhileFocused());
  return (
    <Screen>
      <Loaded query={query}>{(report) => <ReportView report={report} />}</Loaded>
    </Screen>
  );
}
