import type { Result } from '@ankpath/core/contract/results';
import type { QuestionSelection } from '../../types/routes/results';

export interface ResultPartProps {
  result: Result;
  onOpenQuestions: (selection: QuestionSelection) => void;
}
