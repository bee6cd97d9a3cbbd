import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { formatSignedNumber } from '../../utils/formatNumber';
import { OUTCOME_STYLES, type ShownOutcome } from './outcomes';

export function OutcomeBadge({
  outcome,
  marks,
}: {
  outcome: ShownOutcome;
  marks?: number;
}): ReactElement {
  const { t } = useTranslation();
  const name = t(`results.outcomes.${outcome}`);
  return (
    <Badge
      {...OUTCOME_STYLES[outcome]}
      label={marks ? `${name} ${formatSignedNumber(marks)}` : name}
    />
  );
}

/** Names each distinct outcome among `outcomes`. */
export function OutcomeLegend({ outcomes }: { outcomes: ShownOutcome[] }): ReactElement {
  const allOutcomes = Object.keys(OUTCOME_STYLES) as ShownOutcome[];
  return (
    <Row aria-hidden wrap>
      {allOutcomes
        .filter(outcome => outcomes.includes(outcome))
        .map(outcome => (
          <OutcomeBadge key={outcome} outcome={outcome} />
        ))}
    </Row>
  );
}
