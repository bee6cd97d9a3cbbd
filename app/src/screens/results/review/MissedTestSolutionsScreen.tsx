import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTestSolutions } from '../../../hooks/queries/useResults';
import type { ScreenProps } from '../../../types/navigation';
import { ReviewPager } from './ReviewPager';

export function MissedTestSolutionsScreen({
  route,
}: ScreenProps<'MissedTestSolutions'>): ReactElement {
  const { t } = useTranslation();
  const query = useTestSolutions(route.params.testId);
  return <ReviewPager title={t('results.review.solutions')} query={query} hasAttempt={false} />;
}
