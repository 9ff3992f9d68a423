import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { TouchableRow } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

const LONGEST_SEARCH = 200;

interface Props {
  /** Undefined empties the field. */
  search: string | undefined;
  onChange(changes: { search: string | undefined }): void;
}

export const SearchField = memo(function SearchField({ search, onChange }: Props) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const field = useRef<TextInput>(null);
  const [firstSearch] = useState(search);
  useEffect(() => {
    if (search === undefined) field.current?.clear();
  }, [search]);

  return (
    <View style={styles.search}>
      <TextField
        ref={field}
        label={t('library.search')}
        hideLabel
        icon="search"
        placeholder={t(isNarrow ? 'library.search' : 'library.searchHint')}
        defaultValue={firstSearch}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(typed) => onChange({ search: typed })}
        trailing={
          <TouchableRow
            label={t('library.clearText')}
            onPress={() => onChange({ search: undefined })}
            style={search ? styles.clear : styles.hidden}
          >
            <Icon name="close" color="textSecondary" />
          </TouchableRow>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  search: { flex: 1 },
  hidden: { display: 'none' },
  clear: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
