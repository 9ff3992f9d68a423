import { skipToken } from '@reduxjs/toolkit/query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Capture } from '@/components/capture/useCapture';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FileImage } from '@/components/ui/StoredImage';
import { colors, space } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { addPart, recrop, removeLastPart, retouch, setEdits } from '@/lib/capture/steps';
import { PHOTO_LIMITS } from '@/lib/photos/limits';
import type { Picture } from '@/lib/photos/picture';
import { stackParts } from '@/lib/photos/stack';
import type { PhotoRole } from '@/lib/questions/kinds';
import { useDevelopedQuery, useFlattenedQuery } from '@/store/capture-api';

import { PicturePaper } from './PicturePaper';

interface Props {
  capture: Capture;
  role: PhotoRole;
  picture: Picture;
  large?: boolean;
}

/** A picture as it will be saved, with the tools that change it. */
export function PictureField({ capture: { folder, move }, role, picture, large }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { parts, edits } = picture;
  const flattened = useFlattenedQuery({ folder, parts });
  const original = flattened.currentData;
  const developed = useDevelopedQuery(original ? { folder, original, edits } : skipToken);
  const failed = [flattened, developed].find(({ isError }) => isError);

  const tools: (ComponentProps<typeof Chip> | false)[] = [
    {
      icon: edits.cleanUp ? 'check' : 'hint',
      label: t('details.picture.cleanUp'),
      selected: edits.cleanUp,
      onPress: () => move(setEdits(role, { ...edits, cleanUp: !edits.cleanUp })),
    },
    { icon: 'crop', label: t('details.picture.crop'), onPress: () => move(recrop(role)) },
    {
      icon: 'eraser',
      label: t('details.picture.retouch'),
      disabled: !original,
      onPress: () => move(retouch(role)),
    },
    parts.length < PHOTO_LIMITS.parts && {
      icon: 'add',
      label: t('details.picture.addPart'),
      onPress: () => move(addPart(role)),
    },
    (parts.length > 1 || role === 'explanation') && {
      icon: 'trash',
      label: t(parts.length > 1 ? 'details.picture.removePart' : 'common.remove'),
      onPress: () => move(removeLastPart(role)),
    },
  ];

  return (
    <View style={styles.field}>
      {failed ? (
        <Banner
          icon="warning"
          tone="error"
          message={errorText(failed.error)}
          action={{ label: t('common.retry'), onPress: failed.refetch }}
        />
      ) : (
        <PicturePaper shape={stackParts(parts)} large={large}>
          {developed.data ? (
            <FileImage
              testID={`${role}-preview`}
              label={t(`capture.titles.${role}`)}
              path={developed.data.file}
              style={styles.image}
            />
          ) : (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.onPaperMuted} />
          )}
        </PicturePaper>
      )}
      <ChipRow>
        {tools.map((tool) => tool && <Chip key={tool.label} {...tool} style={styles.tool} />)}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  image: { flex: 1 },
  tool: { flexGrow: 1, maxWidth: '100%' },
});
