import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Row } from '../../components/Layout';
import { useDecideHeldAnswers } from '../../hooks/queries/useTestResults';

const DECISIONS = ['decline', 'accept'] as const;

interface HeldDecisionButtonsProps {
  testId: string;
  /** Left out to decide on every pending attempt. */
  attemptId?: string;
  /** Says in the dialog whose answers are decided. */
  summary: string;
}

export function HeldDecisionButtons({
  testId,
  attemptId,
  summary,
}: HeldDecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: decideHeldAnswers } = useDecideHeldAnswers(testId);
  const attemptIds = attemptId ? [attemptId] : undefined;
  return (
    <Row wrap>
      {DECISIONS.map(decision => (
        <ConfirmButton
          key={decision}
          label={t(`testResults.late.${decision}.${attemptId ? 'single' : 'all'}`)}
          variant={decision === 'accept' ? 'primary' : 'outline'}
          compact
          grow
          dialog={{
            message: `${summary} ${t(`testResults.late.${decision}.effect`)}`,
            destructive: decision === 'decline',
          }}
          onConfirm={() => decideHeldAnswers({ decision, attemptIds })}
        />
      ))}
    </Row>
  );
}
