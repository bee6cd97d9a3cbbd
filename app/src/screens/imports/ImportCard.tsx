import type { Import, ImportStatus } from '@ankpath/core/contract/imports';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import {
  isImportRunning,
  useApplyImport,
  useDownloadPasswordSheet,
  useReissuePasswords,
} from '../../hooks/queries/useImports';
import type { Tone } from '../../theme';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { formatDateTime, formatTime } from '../../utils/formatTime';

const STATUS_TONES: Record<ImportStatus, Tone> = {
  preview: 'neutral',
  applying: 'info',
  reissuing: 'info',
  done: 'right',
  failed: 'wrong',
};

function PasswordSheetActions({ record }: { record: Import }): ReactElement {
  const { t } = useTranslation();
  const downloadSheet = useDownloadPasswordSheet(record);
  const reissuePasswords = useReissuePasswords(record.id);
  return record.passwordSheetExpiresAt ? (
    <>
      <Text color="textMuted">
        {t('imports.passwords.available', { time: formatTime(record.passwordSheetExpiresAt) })}
      </Text>
      <Button
        variant="gold"
        icon={Download}
        label={t('imports.passwords.download')}
        loading={downloadSheet.isPending}
        onPress={downloadSheet.mutate}
      />
    </>
  ) : (
    <>
      <Text color="textMuted">{t('imports.passwords.unavailable')}</Text>
      <ConfirmButton
        variant="outline"
        icon={KeyRound}
        label={t('imports.passwords.reissue')}
        dialog={{ message: t('imports.passwords.reissueMessage') }}
        onConfirm={reissuePasswords.mutateAsync}
      />
    </>
  );
}

export function ImportCard({ record }: { record: Import }): ReactElement {
  const { t } = useTranslation();
  const { id, kind, status, progressPercent, createdCount, skippedCount, failureMessage } = record;
  const applyImport = useApplyImport(id);
  const statusLabel = t(`imports.statuses.${status}`);
  return (
    <Card>
      <Row>
        <Text variant="label" grow>
          {formatDateTime(record.createdAt)}
        </Text>
        <Badge label={statusLabel} tone={STATUS_TONES[status]} />
      </Row>
      {isImportRunning(record) && (
        <>
          <ProgressBar fraction={progressPercent / 100} label={statusLabel} />
          <Text color="textMuted">
            {t('imports.running', { percent: formatPercent(progressPercent) })}
          </Text>
        </>
      )}
      {failureMessage !== null && (
        <Notice
          tone="wrong"
          title={t('imports.failedTitle')}
          message={failureMessage}
          action={{
            label: t('common.retry'),
            loading: applyImport.isPending,
            onPress: applyImport.mutate,
          }}
        />
      )}
      {status === 'done' && (
        <Text>
          {t('imports.outcome', {
            created: formatNumber(createdCount),
            skipped: formatNumber(skippedCount),
          })}
        </Text>
      )}
      {status === 'done' && kind === 'users' && createdCount > 0 && (
        <PasswordSheetActions record={record} />
      )}
    </Card>
  );
}
