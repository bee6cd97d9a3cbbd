import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { getPhase } from '../../services/attemptSync/attemptState';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';

/** The way back into an attempt on this phone whose card is not listed, as when offline. */
export function OpenAttemptNotice({ attempt }: { attempt: LocalAttempt }): ReactElement {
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
