import type { TestSummary } from '@ankpath/core/contract/tests';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../components/IconText';
import { TestSchedule } from '../../components/TestSchedule';
import { joinDetails } from '../../utils/joinDetails';

/** A test's window, marking and audience, for staff. */
export function TestFacts({ test }: { test: TestSummary }): ReactElement {
  const { t } = useTranslation();
  const nationwide = joinDetails(t('builder.allColleges'), test.series?.name);
  const batches = test.batchNames.join(', ') || t('builder.noBatch');
  return (
    <>
      <TestSchedule test={test} />
      <IconText icon={Users} numberOfLines={3}>
        {test.scope === 'national' ? nationwide : batches}
      </IconText>
    </>
  );
}
