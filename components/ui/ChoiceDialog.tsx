import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size } from '@/constants/theme';
import { fold } from '@/lib/search/search-text';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './Segmented';
import { TextField } from './TextField';

/** A longer list gets a field that narrows it, and shows only this many at once. */
const SHORT_LIST = 12;
const MOST_SHOWN = 100;

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

export function ChoiceDialog<Value>({ title, options, value, onChoose, onClose }: Props<Value>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const wanted = fold(typed);
  const matching = options.filter(({ label }) => fold(label).includes(wanted));
  const hidden = matching.length - MOST_SHOWN;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[{ label: t('common.cancel'), onPress: onClose }]}
    >
      {options.length > SHORT_LIST && (
        <TextField
          label={t('common.findInList')}
          placeholder={t('common.findInList')}
          hideLabel
          icon="search"
          onChangeText={setTyped}
        />
      )}
      <View role="radiogroup" aria-label={title}>
        {matching.slice(0, MOST_SHOWN).map((option) => (
          <ListRow
            key={`${typeof option.value} ${option.value}`}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            onPress={() => onChoose(option.value)}
            style={[styles.option, option.value === value && styles.chosen]}
          >
            {option.value === value && <Icon name="check" />}
          </ListRow>
        ))}
      </View>
      {(matching.length === 0 || hidden > 0) && (
        <AppText variant="small" color="textMuted" centered>
          {hidden > 0 ? t('common.moreInList', { hidden }) : t('common.noneInList')}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: size.touch, borderRadius: radius.control },
  chosen: { backgroundColor: colors.tintSoft },
});
