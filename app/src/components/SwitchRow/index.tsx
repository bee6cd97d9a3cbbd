import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web reads the colour of the on state from activeThumbColor.
  const thumbColors = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.tones.neutral.fill, true: colors.tones.right.fill }}
          {...thumbColors}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { height: 28 } });
