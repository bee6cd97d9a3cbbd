import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import { memo, useDeferredValue, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column } from '../../components/Layout';
import { Prerendered } from '../../components/Prerendered';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { AttemptQuestion } from './AttemptQuestion';
import { QuestionScroller } from './QuestionScroller';
import { SwipeArea } from './SwipeArea';
import { useCurrentPosition } from './usePaperPosition';

interface QuestionPagerProps {
  attempt: LocalAttempt;
  paper: Paper;
  contentStyle: StyleProp<ViewStyle>;
  onSwipe: (step: 1 | -1) => void;
}

const ScrollingQuestion = memo(function ScrollingQuestionContent({
  contentStyle,
  onSwipe,
  ...props
}: QuestionPagerProps & { question: PaperQuestion }): ReactElement {
  return (
    <QuestionScroller contentStyle={contentStyle}>
      <SwipeArea onSwipe={onSwipe}>
        <AttemptQuestion {...props} />
      </SwipeArea>
    </QuestionScroller>
  );
});

/** Shows the current question. Its neighbours are mounted, hidden, once it has been painted. */
export function QuestionPager(props: QuestionPagerProps): ReactElement {
  const { question: currentQuestion, questionIndex } = useCurrentPosition();
  const deferredIndex = useDeferredValue(questionIndex);
  const mountedQuestions = props.paper.questions.filter(
    (_question, index) => index === questionIndex || Math.abs(index - deferredIndex) <= 1,
  );
  return (
    <Column grow>
      {mountedQuestions.map(question => (
        <Prerendered key={question.id} visible={question === currentQuestion}>
          <ScrollingQuestion {...props} question={question} />
        </Prerendered>
      ))}
    </Column>
  );
}
