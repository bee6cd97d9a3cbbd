import type { Paper } from '@ankpath/core/contract/attempts';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { CurrentQuestion } from './CurrentQuestion';
import { TimeWarning } from './ExamTimer';
import { PaletteSheet } from './PaletteSheet';
import { AnswerControls, NavigationControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { NotSavedNotice } from './SaveIndicator';
import { SubmitSheet } from './SubmitSheet';
import { SwipeArea } from './SwipeArea';
import { usePaperPosition } from './usePaperPosition';
import { useQuestionVisit } from './useQuestionVisit';

interface PaperPlayerProps {
  attempt: LocalAttempt;
  paper: Paper;
  /** Says which part of the paper is not on the phone yet. */
  downloadWarning?: string;
}

export function PaperPlayer({ attempt, paper, downloadWarning }: PaperPlayerProps): ReactElement {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const { sections, section, question, questionIndex, selectQuestion, selectSection, moveBy } =
    usePaperPosition(attempt, paper);
  const [sheet, setSheet] = useState<'palette' | 'submit' | null>(null);
  const openPalette = useCallback(() => setSheet('palette'), []);
  const openSubmit = useCallback(() => setSheet('submit'), []);
  const closeSheet = (): void => setSheet(null);

  useQuestionVisit(attempt, question.id);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question]);

  const keyActions: Record<string, () => void> = {
    arrowleft: () => moveBy(-1),
    arrowright: () => moveBy(1),
    delete: () => attempt.clearValue(question.id),
    m: () => attempt.toggleMark(question.id),
    p: openPalette,
  };
  useHardwareKeys(key => {
    const runAction = keyActions[key.toLowerCase()];
    runAction?.();
    return runAction !== undefined;
  });

  const header = (
    <PlayerHeader
      attempt={attempt}
      sections={sections}
      section={section}
      onSelectSection={selectSection}
      onSubmit={openSubmit}
    />
  );
  // Warnings stand in the footer, so that they never move an option from under a finger.
  const footer = (
    <>
      <NotSavedNotice attempt={attempt} />
      {downloadWarning !== undefined && <Notice tone="caution" message={downloadWarning} />}
      <TimeWarning deadline={attempt.deadline} />
      <AnswerControls attempt={attempt} questionId={question.id} />
      <NavigationControls
        isFirst={questionIndex === 0}
        isLast={questionIndex === paper.questions.length - 1}
        onMove={moveBy}
        onOpenPalette={openPalette}
        onFinish={openSubmit}
      />
    </>
  );
  return (
    <>
      <Page background="plain" toolbar={header} footer={footer} scrollRef={scrollRef}>
        <SwipeArea onSwipe={moveBy}>
          {/* The key reloads a figure that was missing, once the download completes. */}
          <CurrentQuestion
            key={downloadWarning ? 'incomplete' : 'complete'}
            attempt={attempt}
            paper={paper}
            question={question}
          />
        </SwipeArea>
      </Page>
      {sheet === 'palette' && (
        <PaletteSheet
          attempt={attempt}
          section={section}
          questionIndex={questionIndex}
          onSelect={index => {
            closeSheet();
            selectQuestion(index);
          }}
          onLeave={() => {
            closeSheet();
            navigation.goBack();
          }}
          onSubmit={openSubmit}
          onClose={closeSheet}
        />
      )}
      {sheet === 'submit' && <SubmitSheet attempt={attempt} paper={paper} onClose={closeSheet} />}
    </>
  );
}
