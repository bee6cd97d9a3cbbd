import type { QuestionFilters, QuestionSummary } from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/ListPage';
import type { PageFrameProps } from '../../components/Page/PageFrame';
import { SearchField } from '../../components/SearchField';
import { useQuestions } from '../../hooks/queries/useQuestions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { QuestionCard } from './QuestionCard';
import { QuestionFilterBar } from './QuestionFilterBar';

interface QuestionListProps extends Omit<PageFrameProps, 'toolbar'> {
  /** When given, the questions are checkboxes. */
  selectedIds?: readonly string[];
  onPressQuestion: (question: WithGlyphs<QuestionSummary>) => void;
  listHeader?: ReactNode;
}

/** A whole page that searches, filters and pages the bank. */
export function QuestionList({
  selectedIds,
  onPressQuestion,

  ...pageProps
}: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<QuestionFilters>({});
  const query = useQuestions({ ...filters, search: useDebouncedValue(search.trim()) });
  const isFiltered = search !== '' || Object.values(filters).some(Boolean);

  function clearFilters(): void {
    setSearch('');
    setFilters({});
  }

  const noMatches = {
    icon: SearchX,
    message: t('questions.bank.noMatches'),
    action: { label: t('questions.bank.clearFilters'), onPress: clearFilters },
  };
  return (
    <ListPage
      width="wide"
      {...pageProps}
      toolbar={
        <>
          <SearchField label={t('questions.bank.search')} value={search} onChange={setSearch} />
          <QuestionFilterBar filters={filters} onChange={setFilters} />
        </>
      }
      query={query}
      getKey={question => question.id}
      empty={
        isFiltered ? noMatches : { icon: FileQuestionMark, message: t('questions.bank.empty') }
      }
      renderItem={question => (
        <QuestionCard
          question={question}
          selected={selectedIds?.includes(question.id)}
          onPress={() => onPressQuestion(question)}
        />
      )}
    />
  );
}
