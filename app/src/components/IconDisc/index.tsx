import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone | 'ink';
  size?: number;
}

export function IconDisc({ icon, tone = 'ink', size = 42 }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'ink' ? colors.ink : colors.tones[tone].fill;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={size / 2} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
