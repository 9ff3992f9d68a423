import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { daysAhead, previewClock, setDaysAhead } from '@/dev/clock';
import { formatDate } from '@/i18n/dates';

import { useMenuText } from './menu-text';

export function ClockCard() {
  const { language } = useTranslation().i18n;
  const text = useMenuText();
  const [ahead, setAhead] = useState(daysAhead);

  function moveTo(days: number) {
    setDaysAhead(days);
    setAhead(days);
  }

  return (
    <SettingsCard title={formatDate(previewClock.now(), 'fullDay', language)}>
      <ListRow label={text.moveDay} onPress={() => moveTo(ahead + 1)} />
      <ListRow label={text.moveWeek} onPress={() => moveTo(ahead + 7)} />
      {ahead !== 0 && <ListRow label={text.resetDay} onPress={() => moveTo(0)} />}
    </SettingsCard>
  );
}
