import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { getPaperSections, type PaperSection } from './paperSections';

/** The functions keep their identity, so memoised controls do not render with each question. */
export interface PaperPosition {
  sections: PaperSection[];
  section: PaperSection;
  question: PaperQuestion;
  questionIndex: number;
  selectQuestion(questionIndex: number): void;
  /** Returns to the section's last open question. */
  selectSection(startIndex: number): void;
  selectAdjacentQuestion(step: 1 | -1): void;
}

export const PaperPositionContext = createContext<PaperPosition | null>(null);

export function useCurrentPosition(): PaperPosition {
  const position = useContext(PaperPositionContext);
  if (!position) {
    throw new Error('useCurrentPosition was called outside PaperPositionContext');
  }
  return position;
}

function findInitialIndex(attempt: LocalAttempt, paper: Paper): number {
  const { lastQuestionId } = attempt.store.getState().header;
  const index = paper.questions.findIndex(({ id }) => id === lastQuestionId);
  return Math.max(index, 0);
}

export function usePaperPosition(attempt: LocalAttempt, paper: Paper): PaperPosition {
  const sections = useMemo(() => getPaperSections(paper), [paper]);
  const [questionIndex, selectQuestion] = useState(() => findInitialIndex(attempt, paper));
  const lastIndexesByStartIndex = useRef(new Map<number, number>());
  const question = paper.questions[questionIndex];
  const section = question && sections.find(({ questions }) => questions.includes(question));
  if (!question || !section) {
    throw new Error(`The paper of testId=${paper.testId} has no questionIndex=${questionIndex}`);
  }

  useEffect(() => {
    lastIndexesByStartIndex.current.set(section.startIndex, questionIndex);
  }, [section, questionIndex]);
  const selectSection = useCallback((startIndex: number) => {
    selectQuestion(lastIndexesByStartIndex.current.get(startIndex) ?? startIndex);
  }, []);
  const selectAdjacentQuestion = useCallback(
    (step: 1 | -1) =>
      selectQuestion(index => (paper.questions[index + step] ? index + step : index)),
    [paper],
  );
  return useMemo(
    () => ({
      sections,
      section,
      question,
      questionIndex,
      selectQuestion,
      selectSection,
      selectAdjacentQuestion,
    }),
    [sections, section, question, questionIndex, selectSection, selectAdjacentQuestion],
  );
}
