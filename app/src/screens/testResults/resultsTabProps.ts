import type { GroupFilter, TestResults } from '@ankpath/core/contract/testResults';
import type { ReactNode } from 'react';
import type { PageFrameProps } from '../../components/Page/PageFrame';
import type { QuestionSelection } from '../../types/routes/results';

export interface ResultsTabProps {
  results: TestResults;
  filter: GroupFilter;
  /** Each tab is a page of its own, so that its list can be virtualised. */
  pageProps: PageFrameProps & { onRefresh: () => unknown };
  groupChip: ReactNode;
  selection: QuestionSelection | undefined;
  /** Opens the Questions tab, on all questions if `selection` is left out. */
  onSelectQuestions: (selection?: QuestionSelection) => void;
}
