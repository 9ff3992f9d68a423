import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { StoredImage } from '@/components/ui/StoredImage';
import { colors, radius, space } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { AiRequest } from '@/lib/ai/request';
import type { Stroke } from '@/lib/ink/stroke';
import { drawWorking } from '@/services/ink/draw-working';
import type { Question } from '@/services/questions/read-question';

const LEAST_WINDOW_HEIGHT = 500;

interface Props {
  question: Question;
  request: AiRequest;
  isBeside: boolean;
}

/** What the answer is about, since the sheet hides the screen that showed it. */
export function SubjectAside({ question, request, isBeside }: Props) {
  const { height } = useWindowSize();
  const { photo, text, title } = question;
  const maxHeight = height * (isBeside ? 0.8 : 0.24);
  // New problems stand alone, and in a low window any answer needs the room more.
  if (!isBeside && (request.kind === 'similar' || height < LEAST_WINDOW_HEIGHT)) return null;

  if (request.kind === 'check') {
    return <Working question={question} strokes={request.strokes} maxHeight={maxHeight} />;
  }
  if (photo) {
    const fit = { aspectRatio: photo.width / photo.height, maxHeight };
    return (
      <View style={[styles.paper, styles.margins]}>
        <StoredImage name={photo.file} label={title} style={[styles.picture, fit]} />
      </View>
    );
  }
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={[styles.paper, { maxHeight }]}
      contentContainerStyle={styles.margins}
    >
      <RichText text={text} tone="paper" />
    </ScrollView>
  );
}

interface WorkingProps {
  question: Question;
  strokes: Stroke[];
  maxHeight: number;
}

/** The same picture that a check sends. */
function Working({ question: { photo }, strokes, maxHeight }: WorkingProps) {
  const { t } = useTranslation();
  const app = useApp();
  const [jpeg, setJpeg] = useState<string | null>(null);
  const [aspectRatio, setAspectRatio] = useState(3);

  useEffect(() => {
    // The check itself reports a picture that cannot be drawn.
    drawWorking(app, { photo }, strokes).then(setJpeg, () => setJpeg(null));
  }, [app, photo, strokes]);

  if (!jpeg) return null;
  return (
    <View style={[styles.paper, styles.margins]}>
      <Image
        source={`data:image/jpeg;base64,${jpeg}`}
        alt={t('ai.check.picture')}
        accessibilityLabel={t('ai.check.picture')}
        contentFit="contain"
        cachePolicy="none"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.picture, { aspectRatio, maxHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flexGrow: 0, flexShrink: 0, borderRadius: radius.card, backgroundColor: colors.paper },
  margins: { padding: space.lg },
  picture: { width: '100%', alignSelf: 'center' },
});
