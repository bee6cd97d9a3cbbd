import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '../../components/Notice';
import { getPhase } from '../../services/attemptSync/attemptState';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { selectOpenAttempts, useAttemptStore } from '../../store/attemptStore';

function OpenAttemptNotice({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useStore(attempt.store, state => state.header.title);
  const availability = useStore(attempt.store, getPhase) === 'answering' ? 'inProgress' : 'sending';
  return (
    <Notice
      title={title}
      message={t(`tests.openAttempt.${availability}`)}
      action={{
        label: t(`tests.actions.${availability}`),
        onPress: () => navigation.navigate('TestPlayer', { attemptId: attempt.id }),
      }}
    />
  );
}

/** The way back into an attempt on this phone whose card is not shown, as when offline. */
export function OpenAttemptNotices({ listedTestIds }: { listedTestIds: string[] }): ReactElement[] {
  return useAttemptStore(useShallow(selectOpenAttempts))
    .filter(attempt => !listedTestIds.includes(attempt.testId))
    .map(attempt => <OpenAttemptNotice key={attempt.id} attempt={attempt} />);
}
