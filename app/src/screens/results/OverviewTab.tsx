import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PercentileTargets } from '../series/PercentileTargets';
import { AnswersCard } from './AnswersCard';
import { DistributionCard } from './DistributionCard';
import { FindingsCard } from './FindingsCard';
import { LossesCard } from './LossesCard';
import { RanksCard } from './RanksCard';
import { ReleaseCard } from './ReleaseCard';
import type { ResultPartProps } from './resultPartProps';

export function OverviewTab(props: ResultPartProps): ReactElement {
  const { t } = useTranslation();
  const { result } = props;
  const { ranking } = result;
  return (
    <>
      {ranking ? (
        <DistributionCard
          title={t('results.standing.title')}
          distribution={ranking.distribution}
          ownScore={ranking.rankedScore}
        />
      ) : (
        <AnswersCard result={result} />
      )}
      <ReleaseCard result={result} />
      <LossesCard {...props} />
      <FindingsCard {...props} />
      {ranking && (
        <>
          <RanksCard test={result.test} ranking={ranking} />
          <PercentileTargets targets={ranking.percentileTargets} />
          <AnswersCard result={result} />
        </>
      )}
    </>
  );
}
