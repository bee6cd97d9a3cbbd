import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getPhase } from '../services/attemptSync/attemptState';
import { selectOpenAttempts, useAttemptStore } from '../store/attemptStore';

/** After a launch or a sign-in, returns to a test that is in progress or not yet delivered. */
export function useAttemptRecovery(): void {
  const navigation = useNavigation();
  const isRestored = useAttemptStore(state => state.isRestored);
  useEffect(() => {
    const attempts = selectOpenAttempts(useAttemptStore.getState());
    const attempt =
      attempts.find(({ store }) => getPhase(store.getState()) === 'answering') ?? attempts[0];
    if (isRestored && attempt) {
      navigation.navigate('TestPlayer', { attemptId: attempt.id });
    }
  }, [isRestored, navigation]);
}
