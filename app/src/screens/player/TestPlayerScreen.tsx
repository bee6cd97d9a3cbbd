import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { Skeleton } from '../../components/Skeleton';
import { useServerAttempt } from '../../hooks/queries/useStudentTests';
import { getPhase } from '../../services/attemptSync/attemptState';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { useAttemptStore } from '../../store/attemptStore';
import type { ScreenProps } from '../../types/navigation';
import { AttemptDelivery } from './AttemptDelivery';
import { AttemptInProgress } from './AttemptInProgress';

type PlayerNavigation = ScreenProps<'TestPlayer'>['navigation'];

function LocalAttemptView({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const navigation = useNavigation<PlayerNavigation>();
  const phase = useStore(attempt.store, getPhase);
  useEffect(() => {
    if (phase === 'finished') {
      navigation.replace('Result', { attemptId: attempt.id });
    }
  }, [phase, attempt, navigation]);

  return phase === 'answering' ? (
    <AttemptInProgress attempt={attempt} />
  ) : (
    <AttemptDelivery attempt={attempt} />
  );
}

/** For an address of an attempt that this device does not hold. */
function ServerAttemptRedirect({ attemptId }: { attemptId: string }): ReactElement {
  const navigation = useNavigation<PlayerNavigation>();
  const query = useServerAttempt(attemptId);
  const attempt = query.data;
  useEffect(() => {
    if (attempt?.status === 'inProgress') {
      navigation.replace('TestBriefing', { testId: attempt.testId });
    } else if (attempt) {
      navigation.replace('Result', { attemptId: attempt.id });
    }
  }, [attempt, navigation]);
  return <QueryState query={query}>{() => <Skeleton />}</QueryState>;
}

export function TestPlayerScreen({ route }: ScreenProps<'TestPlayer'>): ReactElement {
  const { t } = useTranslation();
  const { attemptId } = route.params;
  const attempt = useAttemptStore(state => state.attempts.find(({ id }) => id === attemptId));
  const isRestored = useAttemptStore(state => state.isRestored);
  if (attempt) {
    return <LocalAttemptView key={attemptId} attempt={attempt} />;
  }
  return (
    <Page title={t('common.tabs.tests')} background="plain">
      {isRestored ? <ServerAttemptRedirect attemptId={attemptId} /> : <Skeleton />}
    </Page>
  );
}
