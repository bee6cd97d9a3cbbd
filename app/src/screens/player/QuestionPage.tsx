import type { Paper } from '@ankpath/core/contract/attempts';
import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { PageFrame } from '../../components/Page/PageFrame';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { TimeWarning } from './ExamTimer';
import { AnswerControls, NavigationControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { QuestionPager } from './QuestionPager';
import { NotSavedNotice } from './SaveIndicator';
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

function Controls({
  attempt,
  paper,
  onMove,
  onOpenPalette,
  onSubmit,
}: QuestionPageProps): ReactElement {
  const { question, questionIndex } = useCurrentPosition();
  const isMarked = useStore(
    attempt.store,
    state => state.queue[question.id]?.answer.marked ?? false,
  );
  const toggleMark = useLatestCallback(() => attempt.toggleMark(question.id));
  const clearValue = useLatestCallback(() => attempt.clearValue(question.id));
  return (
    <>
      <AnswerControls isMarked={isMarked} onToggleMark={toggleMark} onClear={clearValue} />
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

/** Only its parts read the position, so a move does not render the frame. */
export const QuestionPage = memo(function QuestionPageContent(
  props: QuestionPageProps,
): ReactElement {
  const { attempt, paper, downloadWarning, onMove } = props;
  // Warnings stand in the footer, so that they never move an option from under a finger.
  const footer = (
    <>
      <NotSavedNotice attempt={attempt} />
      {downloadWarning !== undefined && <Notice tone="caution" message={downloadWarning} compact />}
      <TimeWarning attempt={attempt} />
      <Controls {...props} />
    </>
  );
  return (
    <PageFrame background="plain" toolbar={<Header {...props} />} footer={footer}>
      {contentStyle => (
        // The key reloads a figure that was missing, once the download completes.
        <QuestionPager
          key={downloadWarning ? 'incomplete' : 'complete'}
          attempt={attempt}
          paper={paper}
          contentStyle={contentStyle}
          onSwipe={onMove}
        />
      )}
    </PageFrame>
  );
});
