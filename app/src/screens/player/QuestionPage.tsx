import type { Paper } from '@ankpath/core/contract/attempts';
import { Activity, memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { AttemptQuestion } from './AttemptQuestion';
import { TimeWarning } from './ExamTimer';
import { AnswerControls, NavigationControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { NotSavedNotice } from './SaveIndicator';
import { SwipeArea } from './SwipeArea';
import type { PaperPosition } from './usePaperPosition';

interface QuestionPageProps extends PaperPosition {
  attempt: LocalAttempt;
  paper: Paper;
  downloadWarning: string | undefined;
  onOpenPalette: () => void;
  onSubmit: () => void;
}

export const QuestionPage = memo(function QuestionPageContent({
  attempt,
  paper,
  downloadWarning,
  onOpenPalette,
  onSubmit,
  ...position
}: QuestionPageProps): ReactElement {
  const { sections, section, question, questionIndex, selectSection, selectAdjacentQuestion } =
    position;
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question]);

  const header = (
    <PlayerHeader
      attempt={attempt}
      sections={sections}
      section={section}
      onSelectSection={selectSection}
      onSubmit={onSubmit}
    />
  );
  // Warnings stand in the footer, so that they never move an option from under a finger.
  const footer = (
    <>
      <NotSavedNotice attempt={attempt} />
      {downloadWarning !== undefined && <Notice tone="caution" message={downloadWarning} />}
      <TimeWarning attempt={attempt} />
      <AnswerControls attempt={attempt} questionId={question.id} />
      <NavigationControls
        isFirst={questionIndex === 0}
        isLast={questionIndex === paper.questions.length - 1}
        onMove={selectAdjacentQuestion}
        onOpenPalette={onOpenPalette}
        onFinish={onSubmit}
      />
    </>
  );
  // The next question is rendered, hidden, while the student reads this one.
  const mountedQuestions = paper.questions.slice(questionIndex, questionIndex + 2);
  return (
    <Page background="plain" toolbar={header} footer={footer} scrollRef={scrollRef}>
      {/* The key reloads a figure that was missing, once the download completes. */}
      <SwipeArea key={downloadWarning ? 'incomplete' : 'complete'} onSwipe={selectAdjacentQuestion}>
        {mountedQuestions.map(mounted => (
          <Activity key={mounted.id} mode={mounted === question ? 'visible' : 'hidden'}>
            <AttemptQuestion attempt={attempt} paper={paper} question={mounted} />
          </Activity>
        ))}
      </SwipeArea>
    </Page>
  );
});
