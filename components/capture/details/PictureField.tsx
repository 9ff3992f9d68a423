import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Capture } from '@/components/capture/useCapture';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FileImage } from '@/components/ui/StoredImage';
import { colors, radius, space } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { useWindowSize } from '@/hooks/useWindowSize';
import { addPart, recrop, removeLastPart, retouch, setEdits } from '@/lib/capture/steps';
import { PHOTO_LIMITS } from '@/lib/photos/limits';
import type { Picture } from '@/lib/photos/picture';
import { stackParts } from '@/lib/photos/stack';
import type { PhotoRole } from '@/lib/questions/kinds';
import { useDevelopedQuery, useFlattenedQuery } from '@/store/capture-api';

interface Props {
  capture: Capture;
  role: PhotoRole;
  picture: Picture;
  /** It shares its column with no field, and may take most of the height. */
  large?: boolean;
}

/** A picture as it will be saved, with the tools that change it. */
export function PictureField({ capture: { folder, move }, role, picture, large }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { height } = useWindowSize();
  const { parts, edits } = picture;
  const shape = stackParts(parts);
  const box = {
    aspectRatio: shape.width / shape.height,
    maxHeight: height * (large ? 0.62 : 0.24),
  };
  const flattened = useFlattenedQuery({ folder, parts });
  const original = flattened.currentData;
  const developed = useDevelopedQuery(original ? { folder, original, edits } : skipToken);
  const failed = [flattened, developed].find(({ isError }) => isError);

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
        <View style={[styles.paper, box]}>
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
        </View>
      )}
      <ChipRow>
        <Chip
          icon={edits.cleanUp ? 'check' : 'sparkles'}
          label={t('details.picture.cleanUp')}
          selected={edits.cleanUp}
          onPress={() => move(setEdits(role, { ...edits, cleanUp: !edits.cleanUp }))}
        />
        <Chip icon="crop" label={t('details.picture.crop')} onPress={() => move(recrop(role))} />
        <Chip
          icon="eraser"
          label={t('details.picture.retouch')}
          disabled={!original}
          onPress={() => move(retouch(role))}
        />
        {parts.length < PHOTO_LIMITS.parts && (
          <Chip
            icon="add"
            label={t('details.picture.addPart')}
            onPress={() => move(addPart(role))}
          />
        )}
        {(parts.length > 1 || role === 'explanation') && (
          <Chip
            icon="trash"
            label={t(parts.length > 1 ? 'details.picture.removePart' : 'common.remove')}
            onPress={() => move(removeLastPart(role))}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  paper: {
    minWidth: '100%',
    maxWidth: '100%',
    minHeight: 96,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
  image: { flex: 1 },
});
