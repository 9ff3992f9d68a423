import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { useFileUri } from '@/hooks/useFileUri';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends ViewProps {
  /** Leave it out where the text around it says what it is. */
  label?: string;
  /** Decodes every pixel and not just those that fit the box, for a picture that is zoomed. */
  fullSize?: boolean;
}

/** A picture in the file store, whole and centred in its box, or a note that it is missing. */
export function FileImage({
  path,
  label = '',
  fullSize,
  style,
  ...rest
}: Props & { path: string }) {
  const uri = useFileUri(path);
  const [failedPath, setFailedPath] = useState<string>();
  const isMissing = uri === null || failedPath === path;
  return (
    <View style={[styles.box, style]} {...rest}>
      {isMissing && <Missing />}
      {uri && !isMissing ? (
        <Image
          source={uri}
          alt={label}
          accessibilityLabel={label}
          recyclingKey={path}
          contentFit="contain"
          allowDownscaling={!fullSize}
          // A disk cache would keep a copy of a deleted question's photo.
          cachePolicy="memory"
          draggable={false}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** One of the notebook's images, by the name that its row holds. */
export const StoredImage = memo(function StoredImage({ name, ...rest }: Props & { name: string }) {
  const { notebook } = useApp();
  return <FileImage path={notebook.imagePath(name)} {...rest} />;
});

function Missing() {
  const { t } = useTranslation();
  return (
    <View style={styles.missing}>
      <Icon name="imageMissing" size={28} color="onPaperMuted" />
      <AppText variant="caption" color="onPaperMuted" centered>
        {t('common.imageMissing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.paperRule,
  },
});
