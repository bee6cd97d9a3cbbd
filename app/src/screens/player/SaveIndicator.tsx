import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { countUnsentChanges } from '../../services/attemptSync/answerQueue';
import { getSaveStatus, type AttemptState } from '../../services/attemptSync/attemptState';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';

const APPEARANCES = {
  sent: { icon: CloudCheck, color: 'textMuted' },
  sending: { icon: CloudUpload, color: 'textMuted' },
  sendFailed: { icon: CloudOff, color: 'caution' },
  writeFailed: { icon: TriangleAlert, color: 'wrong' },
} as const;

/** Only a failure has a colour, so that routine saves do not draw the eye. */
function selectAppearance(state: AttemptState): keyof typeof APPEARANCES {
  switch (getSaveStatus(state)) {
    case 'onServer':
      return 'sent';
    case 'notSaved':
      return 'writeFailed';
    default:
      return state.sendError ? 'sendFailed' : 'sending';
  }
}

export function SaveIndicator({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const { t } = useTranslation();
  const status = useStore(attempt.store, getSaveStatus);
  const unsentCount = useStore(attempt.store, state => countUnsentChanges(state.queue));
  const { icon, color } = APPEARANCES[useStore(attempt.store, selectAppearance)];
  // The words change with the tap. Mounting another icon can wait until the tap has been painted.
  const deferredIcon = useDeferredValue(icon);
  return (
    <Row gap="xs" grow>
      <Icon icon={deferredIcon} size={16} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} maxFontSizeMultiplier={1.2} grow>
        {t(`player.saveStatus.${status}`, { unsentCount })}
      </Text>
    </Row>
  );
}

export function NotSavedNotice({ attempt }: { attempt: LocalAttempt }): ReactElement | null {
  const { t } = useTranslation();
  const isNotSaved = useStore(attempt.store, state => getSaveStatus(state) === 'notSaved');
  return isNotSaved ? <Notice tone="wrong" message={t('player.notSavedHelp')} compact /> : null;
}
