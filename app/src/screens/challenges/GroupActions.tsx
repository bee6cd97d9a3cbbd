import type { ChallengeDecision, ChallengeGroup } from '@ankpath/core/contract/challenges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useDecideChallenges } from '../../hooks/queries/useChallenges';
import { CorrectKeyButton } from './CorrectKeyButton';
import { ReasonSheet } from './ReasonSheet';

/** The decisions that staff can take on an open group. */
export function GroupActions({ group }: { group: ChallengeGroup }): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ChallengeDecision['status'] | null>(null);
  const decideChallenges = useDecideChallenges(group.id);
  return (
    <>
      <Row wrap>
        <Button
          grow
          variant="outline"
          label={t('challenges.reject')}
          onPress={() => setStatus('rejected')}
        />
        {group.test ? (
          <CorrectKeyButton grow testId={group.test.id} questionId={group.questionId} />
        ) : (
          <Button grow label={t('challenges.accept')} onPress={() => setStatus('accepted')} />
        )}
      </Row>
      {status && (
        <ReasonSheet
          purpose={status}
          onSubmit={reason => decideChallenges.mutateAsync({ status, reason })}
          onClose={() => setStatus(null)}
        />
      )}
    </>
  );
}
