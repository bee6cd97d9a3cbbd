import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createStylesHook } from '../../theme';
import { Prerendered } from '../Prerendered';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet on phones, and a centred dialog on wide screens.
 * iOS runs one modal transition at a time, so one render must not open or close two Sheets.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const styles = useStyles();
  if (!props.visible) {
    return null;
  }
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * A Sheet that stays mounted while closed, so that large content opens at once. It covers only
 * its own screen, which must close it on Back and hide its other content from screen readers.
 */
export function PersistentSheet(props: SheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Prerendered
      visible={props.visible}
      role="dialog"
      aria-label={props.title}
      aria-modal={props.visible}
      style={styles.scrim}
    >
      <SheetPanel {...props} />
    </Prerendered>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
}));
