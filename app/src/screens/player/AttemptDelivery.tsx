import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isAnswered } from '@ankpath/core/rules/marking';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { StatRow } from '../../components/StatRow';
import { countUnsentChanges } from '../../services/attemptSync/answerQueue';
import {
  getPhase,
  getSaveStatus,
  type AttemptState,
} from '../../services/attemptSync/attemptState';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { formatNumber } from '../../utils/formatNumber';

const STAGE_ICONS = {
  sending: CloudUpload,
  stored: CloudOff,
  notSaved: TriangleAlert,
  timeUp: Timer,
  timeUpOffline: Timer,
  missing: TriangleAlert,
};

function getStage(state: AttemptState): keyof typeof STAGE_ICONS {
  const phase = getPhase(state);
  if (phase === 'missing') {
    return 'missing';
  }
  if (phase === 'awaitingClose') {
    return state.sendError ? 'timeUpOffline' : 'timeUp';
  }
  const saveStatus = getSaveStatus(state);
  if (saveStatus === 'notSaved') {
    return 'notSaved';
  }
  return state.sendError && saveStatus === 'onPhone' ? 'stored' : 'sending';
}

/** An attempt that has ended on this phone, until the server confirms it. */
export function AttemptDelivery({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const { t } = useTranslation();
  const state = useStore(attempt.store);
  const stage = getStage(state);
  const answeredCount = Object.values(state.queue).filter(({ answer }) =>
    isAnswered(answer.value),
  ).length;
  const unsentCount = countUnsentChanges(state.queue);
  const canRetry = state.sendError !== null && stage !== 'missing';
  return (
    <Page
      title={state.header.title}
      footer={canRetry && <Button label={t('player.end.retry')} onPress={attempt.resumeSync} />}
    >
      <EmptyState
        icon={STAGE_ICONS[stage]}
        title={t(`player.end.${stage}.title`)}
        message={t(`player.end.${stage}.message`)}
      />
      <Card>
        <StatRow
          stats={[
            { value: formatNumber(answeredCount), label: t('player.status.answered') },
            { value: formatNumber(unsentCount), label: t('player.end.unsent') },
          ]}
        />
      </Card>
      {state.sendError === null && <Spinner />}
      {canRetry && unsentCount > 0 && (
        <Notice tone="caution" message={t('player.end.lateWarning')} />
      )}
    </Page>
  );
}
