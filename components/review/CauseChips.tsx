import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { CAUSES, type Cause } from '@/lib/schedule/session';

interface Props {
  value: Cause | null;
  onChange(cause: Cause | null): void;
}

export function CauseChips({ value, onChange }: Props) {
  const { t } = useTranslation();
  return CAUSES.map((cause) => (
    <Chip
      key={cause}
      label={t(`common.causes.${cause}`)}
      selected={cause === value}
      onPress={() => onChange(cause === value ? null : cause)}
    />
  ));
}
