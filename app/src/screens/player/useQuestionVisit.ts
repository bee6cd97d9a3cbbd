import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';

/** Charges time to `questionId` while it is shown and the app is in the foreground. */
export function useQuestionVisit(attempt: LocalAttempt, questionId: string): void {
  useEffect(() => {
    attempt.openQuestion(questionId);
    const subscription = AppState.addEventListener('change', status =>
      status === 'active' ? attempt.openQuestion(questionId) : attempt.closeQuestion(),
    );
    return () => {
      subscription.remove();
      attempt.closeQuestion();
    };
  }, [attempt, questionId]);
}
