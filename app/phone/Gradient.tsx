import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../src/types/adapters';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { vertical: { x: 0, y: 1 }, horizontal: { x: 1, y: 0 } };

export function Gradient({ direction = 'vertical', ...props }: GradientProps): ReactElement {
  return <LinearGradient {...props} start={START_POINT} end={END_POINTS[direction]} />;
}
