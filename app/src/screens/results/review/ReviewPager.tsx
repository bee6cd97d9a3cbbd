import type { Review } from '@ankpath/core/contract/results';
import type { UseQueryResult } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { useHardwareKeys } from '../../../hooks/useHardwareKeys';
import type { QuestionSelection } from '../../../types/routes/results';
import { formatDateTime } from '../../../utils/formatTime';
import { SwipeArea } from '../../player/SwipeArea';
import { ReviewedQuestion } from './ReviewedQuestion';
import { filterQuestions, type ReviewFilter } from './reviewFilter';
import { ReviewFilterBar } from './ReviewFilterBar';
import { ReviewPalette } from './ReviewPalette';

const ARROW_KEY_STEPS: Record<string, 1 | -1> = { ArrowLeft: -1, ArrowRight: 1 };

interface ReviewPagerProps {
  title: string;
  query: UseQueryResult<Review>;
  /** False for a missed test. */
  hasAttempt: boolean;
  initialSelection?: QuestionSelection;
}

export function ReviewPager({
  title,
  query,
  hasAttempt,
  initialSelection,
}: ReviewPagerProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [filter, setFilter] = useState<ReviewFilter>({ selection: initialSelection });
  const [currentId, setCurrentId] = useState<string>();
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const questions = filterQuestions(query.data?.questions ?? [], filter);
  const currentIndex = Math.max(
    0,
    questions.findIndex(({ id }) => id === currentId),
  );
  const question = questions[currentIndex];

  function showQuestion(questionId: string | undefined): void {
    setCurrentId(questionId);
    setIsPaletteOpen(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function showAdjacentQuestion(step: 1 | -1): void {
    const adjacentQuestion = questions[currentIndex + step];
    if (adjacentQuestion) {
      showQuestion(adjacentQuestion.id);
    }
  }

  useHardwareKeys(key => {
    const step = ARROW_KEY_STEPS[key];
    if (step) {
      showAdjacentQuestion(step);
    }
    return step !== undefined;
  });

  function applyFilter(nextFilter: ReviewFilter): void {
    setFilter(nextFilter);
    showQuestion(undefined);
  }

  function renderContent(review: Review): ReactElement {
    if (review.questions.length === 0) {
      const time = formatDateTime(review.solutionsAt);
      return <EmptyState icon={LockKeyhole} message={t('results.review.solutionsAt', { time })} />;
    }
    if (!question) {
      const action = { label: t('results.review.showAll'), onPress: () => applyFilter({}) };
      return <EmptyState message={t('results.review.noMatch')} action={action} />;
    }
    return (
      <>
        <SwipeArea onSwipe={showAdjacentQuestion}>
          <ReviewedQuestion
            key={question.id}
            review={review}
            question={question}
            hasAttempt={hasAttempt}
          />
        </SwipeArea>
        {isPaletteOpen && (
          <ReviewPalette
            review={review}
            questions={questions}
            currentId={question.id}
            onSelect={showQuestion}
            onClose={() => setIsPaletteOpen(false)}
          />
        )}
      </>
    );
  }

  const toolbar = query.data && query.data.questions.length > 0 && (
    <ReviewFilterBar
      review={query.data}
      hasAttempt={hasAttempt}
      filter={filter}
      onChange={applyFilter}
    />
  );
  const footer = question && (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previous')}
        variant="outline"
        disabled={currentIndex === 0}
        onPress={() => showAdjacentQuestion(-1)}
      />
      <Button
        label={t('results.review.position', { number: currentIndex + 1, total: questions.length })}
        accessibilityLabel={t('results.review.openPalette', {
          number: currentIndex + 1,
          total: questions.length,
        })}
        variant="outline"
        icon={LayoutGrid}
        onPress={() => setIsPaletteOpen(true)}
      />
      <Button
        label={t('common.next')}
        trailingIcon={ChevronRight}
        grow
        disabled={currentIndex === questions.length - 1}
        onPress={() => showAdjacentQuestion(1)}
      />
    </Row>
  );
  return (
    <Page
      title={title}
      subtitle={query.data?.title}
      background="plain"
      toolbar={toolbar}
      footer={footer}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{renderContent}</QueryState>
    </Page>
  );
}
