import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOwnChallenge, useRaiseChallenge } from '../../hooks/queries/useChallenges';
import { ChallengeOutcome } from './ChallengeOutcome';
import { ReasonSheet } from './ReasonSheet';

interface ChallengeButtonProps {
  questionId: string;
  /** Left out in practice. */
  testId?: string;
}

/** Becomes the state of the student's challenge once they have raised one. */
export function ChallengeButton({ questionId, testId }: ChallengeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const challenge = useOwnChallenge(questionId, testId).data;
  const raiseChallenge = useRaiseChallenge();
  return (
    <>
      {challenge ? (
        <ChallengeOutcome challenge={challenge} ownReason={challenge.reason} />
      ) : (
        <Button
          variant="plain"
          compact
          icon={Flag}
          label={t('challenges.reasonSheets.raise.title')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <ReasonSheet
          purpose="raise"
          onSubmit={reason => raiseChallenge.mutateAsync({ questionId, testId, reason })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
