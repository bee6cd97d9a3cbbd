import type { PracticeAnswerInput, PracticeFeedback } from '@ankpath/core/contract/practice';
import type { AnswerValue } from '@ankpath/core/contract/questions';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSubmitPracticeAnswer } from '../../../hooks/queries/usePractice';
import { isConnectionError } from '../../../services/api/apiError';
import { serverClock } from '../../../services/serverClock';
import { subscribeToReconnect } from '../../../store/connectionStore';

export interface AnswerSubmission {
  /** When the question was first shown, on the server's clock. */
  shownAtMs: number;
  isSubmitted: boolean;
  feedback: WithGlyphs<PracticeFeedback> | undefined;
  error: Error | null;
  /** Only the first call counts. */
  submitAnswer: (value: AnswerValue) => void;
  /** Sends the first answer again, with its original time. */
  resendAnswer: () => void;
}

export function useAnswerSubmission(
  sessionId: string,
  questionId: string,
  onFeedback: (feedback: PracticeFeedback) => void,
): AnswerSubmission {
  const [shownAtMs] = useState(() => serverClock.getTimeMs());
  const submittedInput = useRef<PracticeAnswerInput | null>(null);
  const { mutate, data: feedback, error, isIdle } = useSubmitPracticeAnswer();

  function sendAnswer(): void {
    if (submittedInput.current) {
      mutate(submittedInput.current, { onSuccess: onFeedback });
    }
  }

  function submitAnswer(value: AnswerValue): void {
    if (!submittedInput.current) {
      const timeSec = Math.max(0, Math.round((serverClock.getTimeMs() - shownAtMs) / SECOND_MS));
      submittedInput.current = { sessionId, questionId, value, timeSec };
      sendAnswer();
    }
  }

  const handleReconnect = useEffectEvent(() => {
    if (isConnectionError(error)) {
      sendAnswer();
    }
  });
  useEffect(() => subscribeToReconnect(() => handleReconnect()), []);

  return {
    shownAtMs,
    isSubmitted: !isIdle,
    feedback,
    error,
    submitAnswer,
    resendAnswer: sendAnswer,
  };
}
