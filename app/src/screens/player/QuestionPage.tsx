import type { Paper } from '@ankpath/core/contract/attempts';
import { Activity, memo, useLayoutEffect, useRef, type ReactElement, type RefObject } from 'react';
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
import { useCurrentPosition } from './usePaperPosition';

interface QuestionPageProps {
  attempt: LocalAttempt;
  paper: Paper;
  downloadWarning: string | undefined;
  onMove: (step: 1 | -1) => void;
  onOpenPalette: () => void;
  onSubmit: () => void;
}

function Header({ attempt, onSubmit }: QuestionPageProps): ReactElement {
  const { sections, section, selectSection } = useCurrentPosition();
  return (
    <PlayerHeader
      attempt={attempt}
      sections={sections}
      section={section}
      onSelectSection={selectSection}
      onSubmit={onSubmit}
    />
  );
}

function Questions({
  attempt,
  paper,
  scrollRef,
}: QuestionPageProps & { scrollRef: RefObject<ScrollView | null> }): ReactElement[] {
  const { question, questionIndex } = useCurrentPosition();
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question, scrollRef]);
  // The next question is rendered, hidden, while the student reads this one.
  return paper.questions.slice(questionIndex, questionIndex + 2).map(mounted => (
    <Activity key={mounted.id} mode={mounted === question ? 'visible' : 'hidden'}>
      <AttemptQuestion attempt={attempt} paper={paper} question={mounted} />
    </Activity>
  ));
}

function Controls({
  attempt,
  paper,
  onMove,
  onOpenPalette,
  onSubmit,
}: QuestionPageProps): ReactElement {
  const { question, questionIndex } = useCurrentPosition();
  return (
    <>
      <AnswerControls attempt={attempt} questionId={question.id} />
      <NavigationControls
        isFirst={questionIndex === 0}
        isLast={questionIndex === paper.questions.length - 1}
        onMove={onMove}
        onOpenPalette={onOpenPalette}
        onFinish={onSubmit}
      />
    </>
  );
}

/** Only its parts read the position, so a move does not render the frame or the scroll view. */
export const QuestionPage = memo(function QuestionPageContent(
  props: QuestionPageProps,
): ReactElement {
  const { attempt, downloadWarning, onMove } = props;
  const scrollRef = useRef<ScrollView>(null);
  // Warnings stand in the footer, so that they never move an option from under a finger.
  const footer = (
    <>
      <NotSavedNotice attempt={attempt} />
      {downloadWarning !== undefined && <Notice tone="caution" message={downloadWarning} />}
      <TimeWarning attempt={attempt} />
      <Controls {...props} />
    </>
  );
  return (
    <Page background="plain" toolbar={<Header {...props} />} footer={footer} scrollRef={scrollRef}>
      {/* The key reloads a figure that was missing, once the download completes. */}
      <SwipeArea key={downloadWarning ? 'incomplete' : 'complete'} onSwipe={onMove}>
        <Questions {...props} scrollRef={scrollRef} />
      </SwipeArea>
    </Page>
  );
});
