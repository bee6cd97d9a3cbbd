import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing, type Tone } from '../../theme';
import { Notice } from '../Notice';

const MESSAGE_TONES: Record<string, Tone> = { success: 'right', danger: 'wrong', info: 'info' };

function FlashNotice({ message: { message, type = 'info' } }: MessageComponentProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice message={message} tone={MESSAGE_TONES[type]} />
    </View>
  );
}

/** Shows the notices of `services/notices`. Touches pass through them. */
export function FlashNotices(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View aria-live="polite" style={[styles.layer, { top: insets.top + spacing.md }]}>
      <FlashMessage
        position="top"
        duration={3000}
        animated={false}
        MessageComponent={FlashNotice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
  notice: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderRadius: radii.tile,
    boxShadow: shadows.floating,
  },
});
