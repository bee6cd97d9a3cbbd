import type { ChallengedQuestion } from '@ankpath/core/contract/challenges';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';

const NOTICE_PROPS = {
  open: { tone: 'info', icon: Hourglass },
  accepted: { tone: 'right', icon: CircleCheck },
  rejected: { tone: 'neutral', icon: CircleX },
} as const;

interface ChallengeOutcomeProps {
  challenge: ChallengedQuestion;
  /** What the student who is reading this wrote. */
  ownReason?: string;
}

export function ChallengeOutcome({ challenge, ownReason }: ChallengeOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { status, decisionReason, test } = challenge;
  return (
    <Notice
      {...NOTICE_PROPS[status]}
      title={t(`challenges.statuses.${status}`)}
      message={decisionReason ?? t('challenges.awaitingDecision')}
    >
      {status === 'accepted' && test && <Text>{t('challenges.keyCorrected')}</Text>}
      {ownReason !== undefined && (
        <Text variant="caption" color="textMuted">
          {t('challenges.ownReason', { reason: ownReason })}
        </Text>
      )}
    </Notice>
  );
}
