import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

const MAX_SCALE = 5;
const BUTTON_SCALE_STEP = 1.5;

interface FigureZoomProps {
  uri: string;
  description: string;
  onClose: () => void;
}

/** A figure on the whole screen. It is open for as long as it is mounted. */
export function FigureZoom({ uri, description, onClose }: FigureZoomProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const adjustView = (scaleChange: number, xChange: number, yChange: number): void => {
    'worklet';
    const previous = view.get();
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const overflow = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(previous.x + xChange, -width * overflow, width * overflow),
      y: clamp(previous.y + yChange, -height * overflow, height * overflow),
    });
  };

  const pinch = usePinchGesture({ onUpdate: event => adjustView(event.scaleChange, 0, 0) });
  const pan = usePanGesture({ onUpdate: event => adjustView(1, event.changeX, event.changeY) });
  const gesture = useSimultaneousGestures(pinch, pan);
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Modal aria-label={t('questions.figure.title')} statusBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.page, { paddingTop: insets.top }]}>
        <Row style={styles.header}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="heading" grow>
            {t('questions.figure.title')}
          </Text>
          <IconButton
            icon={ZoomOut}
            label={t('questions.figure.zoomOut')}
            onPress={() => adjustView(1 / BUTTON_SCALE_STEP, 0, 0)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('questions.figure.zoomIn')}
            onPress={() => adjustView(BUTTON_SCALE_STEP, 0, 0)}
          />
        </Row>
        <GestureDetector gesture={gesture}>
          <View style={styles.viewport}>
            <Animated.View style={[styles.fill, transformStyle]}>
              <Image
                accessible
                aria-label={description}
                source={{ uri }}
                resizeMode="contain"
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { padding: spacing.sm },
  viewport: { flex: 1, backgroundColor: colors.figure, overflow: 'hidden' },
  fill: { flex: 1 },
}));
