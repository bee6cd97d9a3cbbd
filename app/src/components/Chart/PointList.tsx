import type { ReactElement } from 'react';
import { Badge } from '../Badge';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import type { PointDescription } from './TouchReadout';

interface PointListProps {
  label: string;
  points: PointDescription[];
  annotation?: { index: number; label: string };
}

/** A chart's values as text, for a device that cannot draw it. */
export function PointList({ label, points, annotation }: PointListProps): ReactElement {
  return (
    <Column role="list" aria-label={label} gap="xs">
      {points.map(({ title, lines }, index) => (
        <Row key={index} accessible role="listitem" align="flex-start">
          <Text color="textMuted" grow>
            {title}
          </Text>
          {index === annotation?.index && <Badge tone="info" label={annotation.label} />}
          <Text variant="label" align="right">
            {lines.join('\n')}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
