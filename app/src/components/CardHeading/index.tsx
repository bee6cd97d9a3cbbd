import type { ReactElement, ReactNode } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface CardHeadingProps {
  title: string;
  subtitle?: string;
  /** Beside the title, or below it when the system's text is large. */
  badge: ReactNode;
}

export function CardHeading({ title, subtitle, badge }: CardHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Row>
        <Column gap="none" grow>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
        {!isLargeText && badge}
      </Row>
      {isLargeText && badge ? <Row>{badge}</Row> : null}
    </>
  );
}
