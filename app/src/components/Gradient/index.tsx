import type { ReactElement } from 'react';
import { getAdapters } from '../../services/adapters';
import type { GradientProps } from '../../types/adapters';

export function Gradient(props: GradientProps): ReactElement {
  const adapters = getAdapters();
  return <adapters.Gradient {...props} />;
}
