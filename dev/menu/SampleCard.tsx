import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { loadSample } from '@/dev/sample/load';
import { useAction } from '@/hooks/useAction';
import { useRestart } from '@/hooks/useRestart';
import { useToast } from '@/hooks/useToast';

import { useMenuText } from './menu-text';

export function SampleCard({ onClose }: { onClose(): void }) {
  const text = useMenuText();
  const toast = useToast();
  const restart = useRestart();
  const [load] = useAction(() => {
    onClose();
    return restart(async (services) => {
      if (!(await loadSample(services, 100))) toast.show(text.notEmpty);
    });
  });
  return (
    <SettingsCard title={text.notebook}>
      <ListRow label={text.loadSample} detail={text.loadSampleDetail} onPress={load} />
    </SettingsCard>
  );
}
