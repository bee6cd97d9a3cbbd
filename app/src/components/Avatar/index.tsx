import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { Text } from '../Text';

interface AvatarProps {
  name: string;
  size?: number;
  background?: 'card' | 'field' | 'gold';
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  size = MIN_TOUCH_SIZE,
  background = 'gold',
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant={size > MIN_TOUCH_SIZE ? 'title' : 'label'}
        weight="bold"
        color={background === 'gold' ? 'onGold' : 'text'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
