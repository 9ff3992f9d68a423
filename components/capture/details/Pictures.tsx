import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Capture } from '@/components/capture/useCapture';
import { Segmented } from '@/components/ui/Segmented';
import { Field } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { PHOTO_ROLES } from '@/lib/questions/kinds';

import { PictureField } from './PictureField';

/** The question's picture or the explanation's, starting with the one that was last worked on. */
export function Pictures({ capture, large }: { capture: Capture; large: boolean }) {
  const { t } = useTranslation();
  const { draft } = capture;
  const [chosen, choose] = useState(draft.role);
  const options = PHOTO_ROLES.flatMap((value) => {
    const picture = draft[value];
    return picture ? [{ value, picture, label: t(`capture.titles.${value}`) }] : [];
  });
  const shown = options.find(({ value }) => value === chosen) ?? options[0];
  if (!shown) return null;

  return (
    <Field label={draft.question ? undefined : shown.label}>
      {options.length > 1 && (
        <Segmented
          label={t('details.labels.photos')}
          options={options}
          value={shown.value}
          onChange={choose}
          style={styles.switch}
        />
      )}
      <PictureField
        key={shown.value}
        capture={capture}
        role={shown.value}
        picture={shown.picture}
        large={large}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ switch: { marginBottom: space.xs } });
