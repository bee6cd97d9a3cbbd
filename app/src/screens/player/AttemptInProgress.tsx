import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { ExamTimer } from './ExamTimer';
import { PaperPlayer } from './PaperPlayer';
import { usePaperDownload } from './usePaperDownload';

/** Shows the paper's download, and then the paper. */
export function AttemptInProgress({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const { t } = useTranslation();
  const { title, lastQuestionId } = attempt.store.getState().header;
  const { paper, isPaperStored, figureCount, missingFigureCount, error, retryNow } =
    usePaperDownload(attempt.id);
  const [waitsForFigures, setWaitsForFigures] = useState(lastQuestionId === null);
  useKeepAwake();

  function describeMissingPart(): string | undefined {
    if (missingFigureCount > 0) {
      return t('player.download.missingFigures', { count: missingFigureCount });
    }
    return isPaperStored ? undefined : t('player.download.paperNotStored');
  }

  // The timer is running, so a figure that failed must not keep the student from the paper.
  if (paper && (missingFigureCount === 0 || !waitsForFigures || error)) {
    return (
      <PaperPlayer
        attempt={attempt}
        paper={paper}
        downloadWarning={error ? describeMissingPart() : undefined}
      />
    );
  }

  const storedCount = figureCount - missingFigureCount;
  const label = paper
    ? t('player.download.figures', { storedCount, figureCount })
    : t('player.download.paper');
  const skipButton = paper && (
    <Button
      label={t('player.download.skip')}
      variant="outline"
      onPress={() => setWaitsForFigures(false)}
    />
  );
  return (
    <Page
      title={title}
      navigationButton="close"
      background="plain"
      actions={<ExamTimer attempt={attempt} />}
      footer={skipButton}
    >
      {error ? (
        <ErrorState error={error} onRetry={retryNow} />
      ) : (
        <>
          <EmptyState icon={Download} title={label} message={t('player.download.reason')} />
          {paper ? <ProgressBar fraction={storedCount / figureCount} label={label} /> : <Spinner />}
        </>
      )}
    </Page>
  );
}
