import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii } from '../../theme';
import { Icon } from '../Icon';

interface ChoiceMarkProps {
  kind: 'checkbox' | 'radio';
  checked: boolean;
}

/** Decorative: the control around it has the role and the state. */
export function ChoiceMark({ kind, checked }: ChoiceMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[kind], checked && styles.checked]}>
      {checked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkbox: { borderRadius: 6 },
  radio: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
