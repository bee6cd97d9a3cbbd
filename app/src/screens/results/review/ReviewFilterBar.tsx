import type { Review } from '@ankpath/core/contract/results';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { FilterBar } from '../../../components/FilterBar';
import { Row } from '../../../components/Layout';
import { SubjectChip } from '../SubjectChip';
import { ANSWER_FILTERS, filterQuestions, type ReviewFilter } from './reviewFilter';

interface ReviewFilterBarProps {
  review: Review;
  hasAttempt: boolean;
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilterBar({
  review,
  hasAttempt,
  filter,
  onChange,
}: ReviewFilterBarProps): ReactElement {
  const { t } = useTranslation();
  if (filter.selection) {
    return (
      <Row>
        <Chip
          role="button"
          selected
          label={filter.selection.label ?? t('results.review.selection')}
          trailingIcon={X}
          onPress={() => onChange({})}
        />
      </Row>
    );
  }
  const answerFilters = ANSWER_FILTERS.filter(
    answer => hasAttempt && (answer !== 'wrong' || review.areSolutionsOut),
  );
  return (
    <FilterBar>
      <SubjectChip
        sections={review.sections}
        subjectId={filter.subjectId}
        onChange={subjectId => onChange({ ...filter, subjectId })}
      />
      {answerFilters.map(answer => {
        const isSelected = filter.answer === answer;
        const matchCount = filterQuestions(review.questions, { ...filter, answer }).length;
        return (
          <Chip
            key={answer}
            label={`${t(`results.review.filters.${answer}`)} ${matchCount}`}
            selected={isSelected}
            onPress={() => onChange({ ...filter, answer: isSelected ? undefined : answer })}
          />
        );
      })}
    </FilterBar>
  );
}
