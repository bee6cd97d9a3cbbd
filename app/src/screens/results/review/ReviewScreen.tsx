import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReview } from '../../../hooks/queries/useResults';
import type { ScreenProps } from '../../../types/navigation';
import { ReviewPager } from './ReviewPager';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const query = useReview(route.params.attemptId);
  return (
    <ReviewPager
      title={t('results.review.title')}
      query={query}
      hasAttempt
      initialSelection={route.params.selection}
    />
  );
}
