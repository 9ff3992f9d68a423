import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { allowNotifications, previewNotifier } from '@/dev/reminders/preview-notifier';
import { formatDate } from '@/i18n/dates';
import { reminderText } from '@/services/reminders/reminder-text';

import { useMenuText } from './menu-text';

const REFRESH_MS = 300;

const snapshot = () => ({ ...previewNotifier });

/** Pressing a reminder imitates a tap on its notification. */
export function RemindersCard({ onClose }: { onClose(): void }) {
  const { language } = useTranslation().i18n;
  const text = useMenuText();
  const [{ scheduled, status }, setShown] = useState(snapshot);
  useEffect(() => {
    const timer = setInterval(() => setShown(snapshot), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  function allow(allowed: boolean) {
    allowNotifications(allowed);
    setShown(snapshot);
  }

  function tap() {
    onClose();
    previewNotifier.tap();
  }

  return (
    <SettingsCard title={text.reminders} footnote={scheduled.length === 0 ? text.none : undefined}>
      <SwitchRow label={text.allow} value={status === 'granted'} onChange={allow} />
      {scheduled.map(({ time, count, queue }) => (
        <ListRow
          key={time}
          label={reminderText(count, queue).body}
          detail={`${formatDate(time, 'fullDay', language)} · ${formatDate(time, 'time', language)}`}
          onPress={tap}
        />
      ))}
    </SettingsCard>
  );
}
