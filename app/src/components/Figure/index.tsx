import type { FigureNode } from '@ankpath/core/contract/richText';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { loadFigure } from '../../services/figureCache';
import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { FigureZoom } from './FigureZoom';

const MAX_WIDTH = 440;
const MAX_HEIGHT = 360;

export function Figure({ figure }: { figure: FigureNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [uri, setUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadFigure(figure.figureId).then(setUri, () => setHasFailed(true));
    }
  }, [figure.figureId, hasFailed]);

  if (hasFailed) {
    return (
      <Notice
        tone="caution"
        icon={ImageOff}
        message={t('questions.figure.failed')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  const aspectRatio = figure.width / figure.height;
  const width = Math.min(figure.width, MAX_WIDTH, MAX_HEIGHT * aspectRatio);
  const description = figure.description || t('questions.figure.title');
  return (
    <>
      <Touchable
        aria-label={t('questions.figure.enlarge', { description })}
        disabled={uri === null}
        onPress={() => setIsZoomed(true)}
        style={[styles.frame, { width, aspectRatio }]}
      >
        {uri !== null && (
          <>
            <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.image} />
            <View style={styles.zoomHint}>
              <Icon icon={ZoomIn} size={16} color="inkTrack" />
            </View>
          </>
        )}
      </Touchable>
      {isZoomed && uri !== null && (
        <FigureZoom uri={uri} description={description} onClose={() => setIsZoomed(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%', backgroundColor: colors.figure },
  zoomHint: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
