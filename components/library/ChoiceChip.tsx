import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import type { IconName } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/Segmented';

interface Props<Value> {
  label: string;
  icon?: IconName;
  iconOnly?: boolean;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Makes it a filter, which offers "Any" and turns white while it is set. */
  onClear?(): void;
}

/** A chip that shows the current choice and opens the others. */
export function ChoiceChip<Value>({
  label,
  icon,
  iconOnly,
  options,
  value,
  onChange,
  onClear,
}: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isSet = value !== undefined;
  // A tag or a scope can go out of use while it is the filter.
  const chosen = options.find((option) => option.value === value)?.label ?? String(value);
  const text = isSet ? chosen : label;

  function choose(next: Value | undefined) {
    setIsOpen(false);
    if (next === undefined) onClear?.();
    else onChange(next);
  }

  return (
    <>
      <Chip
        role="button"
        label={isSet ? `${label}: ${chosen}` : label}
        text={iconOnly ? '' : text}
        icon={icon}
        trailingIcon={icon ? undefined : 'chevronDown'}
        selected={isSet && onClear !== undefined}
        disabled={!isSet && options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog<Value | undefined>
          title={label}
          options={onClear ? [{ value: undefined, label: t('library.any') }, ...options] : options}
          value={value}
          onChoose={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
