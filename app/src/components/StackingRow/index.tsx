import type { ComponentProps, ReactElement } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Column, Row } from '../Layout';

/** A row that becomes a column when the system's text is large. */
export function StackingRow(props: ComponentProps<typeof Column>): ReactElement {
  return useIsLargeText() ? <Column {...props} /> : <Row {...props} />;
}

/** Takes the remaining width of a StackingRow, and its own height once stacked. */
export function StackingCell(props: ComponentProps<typeof Column>): ReactElement {
  return <Column {...props} grow={!useIsLargeText()} />;
}
