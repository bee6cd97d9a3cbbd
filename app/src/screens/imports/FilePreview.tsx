import type { ImportKind, ImportPreview } from '@ankpath/core/contract/imports';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/StatRow';
import { useApplyImport } from '../../hooks/queries/useImports';
import { formatNumber } from '../../utils/formatNumber';
import { ProblemList } from './ProblemList';
import { RowSample } from './RowSample';

interface FilePreviewProps {
  kind: ImportKind;
  fileName: string;
  preview: ImportPreview;
  onChooseFile: () => void;
  /** Called when the preview is applied or cancelled. */
  onClose: () => void;
}

export function FilePreview({
  kind,
  fileName,
  preview,
  onChooseFile,
  onClose,
}: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { id, rows, problems, newCount, ignoredColumns } = preview;
  const applyImport = useApplyImport(id);
  const existingCount = rows.length - newCount;
  const hasProblems = problems.length > 0;
  const stats = [
    { value: formatNumber(newCount), label: t('imports.preview.new') },
    { value: formatNumber(existingCount), label: t('imports.preview.existing') },
    { value: formatNumber(problems.length), label: t('imports.preview.problems') },
  ];
  return (
    <>
      <Card variant="ink" title={fileName}>
        <StatRow stats={stats} onInk />
      </Card>
      {hasProblems && <Notice tone="wrong" message={t('imports.preview.fixProblems')} />}
      {!hasProblems && existingCount > 0 && (
        <Notice
          message={t(newCount > 0 ? 'imports.preview.existingNote' : 'imports.preview.nothingNew')}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="caution"
          message={t('imports.preview.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        />
      )}
      <Row wrap>
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
        {hasProblems || newCount === 0 ? (
          <Button grow icon={Upload} label={t('imports.choose')} onPress={onChooseFile} />
        ) : (
          <Button
            grow
            label={t(`imports.apply.${kind}`, { count: newCount, total: formatNumber(newCount) })}
            loading={applyImport.isPending}
            onPress={() => applyImport.mutate(undefined, { onSuccess: onClose })}
          />
        )}
      </Row>
      {hasProblems ? <ProblemList problems={problems} /> : <RowSample rows={rows} />}
    </>
  );
}
