import { getDocumentAsync } from 'expo-document-picker';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { shareToClosedApp, shareToOpenApp } from '@/dev/sharing/preview-shares';
import { useAction } from '@/hooks/useAction';

import { useMenuText } from './menu-text';

export function ShareCard({ onClose }: { onClose(): void }) {
  const text = useMenuText();
  const [choose] = useAction(async (send: (files: File[]) => Promise<void>) => {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    if (!assets) return;
    onClose();
    await send(assets.flatMap(({ file }) => file ?? []));
  });
  return (
    <SettingsCard title={text.sharing}>
      <ListRow label={text.share} onPress={() => choose(shareToOpenApp)} />
      <ListRow label={text.shareClosed} onPress={() => choose(shareToClosedApp)} />
    </SettingsCard>
  );
}
