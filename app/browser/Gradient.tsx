import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GradientProps } from '../src/types/adapters';

const CSS_DIRECTIONS = { vertical: 'to bottom', horizontal: 'to right' };

export function Gradient({
  colors,
  locations,
  direction = 'vertical',
  style,
}: GradientProps): ReactElement {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const fill = {
    flex: 1,
    background: `linear-gradient(${CSS_DIRECTIONS[direction]}, ${stops.join()})`,
  };
  return (
    <View style={[styles.clip, style]}>
      <div style={fill} />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
