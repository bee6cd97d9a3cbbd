import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { TestAvailability } from '../../hooks/useTestAvailability';
import type { Tone } from '../../theme';

const TONES: Record<TestAvailability, Tone> = {
  locked: 'neutral',
  open: 'right',
  inProgress: 'info',
  sending: 'caution',
  finished: 'neutral',
  missed: 'wrong',
};

interface AvailabilityBadgeProps {
  availability: TestAvailability;
}

export function AvailabilityBadge({ availability }: AvailabilityBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`tests.availability.${availability}`)} tone={TONES[availability]} />;
}
