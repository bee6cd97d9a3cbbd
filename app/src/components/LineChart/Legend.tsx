import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { ScatterShape } from 'victory-native';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Series differ in shape as well as in colour. */
export const POINT_SHAPES: ScatterShape[] = ['circle', 'square', 'star'];
const SHAPE_ICONS = { circle: Circle, square: Square, star: Star };

interface LegendProps {
  entries: { label: string; color: string; shape: ScatterShape }[];
}

export function Legend({ entries }: LegendProps): ReactElement {
  return (
    <Row aria-hidden gap="gap" justify="center" wrap>
      {entries.map(({ label, color, shape }) => {
        const ShapeIcon = SHAPE_ICONS[shape];
        return (
          <Row key={label} gap="xs">
            <ShapeIcon size={11} color={color} fill={color} />
            <Text variant="caption">{label}</Text>
          </Row>
        );
      })}
    </Row>
  );
}
