import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@ankpath/core/contract/imports';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useDownloadTemplate, useImports, usePreviewImport } from '../../hooks/queries/useImports';
import { getAdapters } from '../../services/adapters';
import { showErrorNotice } from '../../services/notices';
import type { ScreenProps } from '../../types/navigation';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatNumber } from '../../utils/formatNumber';
import { ImportCard } from './ImportCard';
import { FilePreview } from './FilePreview';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const imports = useImports(kind);
  const downloadTemplate = useDownloadTemplate(kind);
  const preview = usePreviewImport(kind);

  async function chooseFile(): Promise<void> {
    const file = await getAdapters().pickFile('spreadsheet').catch(showErrorNotice);
    if (file) {
      preview.mutate(file);
    }
  }

  const title = t(`imports.titles.${kind}`);
  if (preview.data) {
    return (
      <Page title={title}>
        <FilePreview
          kind={kind}
          fileName={preview.variables.name}
          preview={preview.data}
          onChooseFile={chooseFile}
          onClose={preview.reset}
        />
      </Page>
    );
  }
  return (
    <Page title={title} onRefresh={imports.refetch}>
      <Card title={t('imports.start')}>
        <Text>{t(`imports.intro.${kind}`)}</Text>
        <Text variant="caption" color="textMuted">
          {t('imports.limits', {
            rows: formatNumber(MAX_IMPORT_ROWS[kind]),
            megabytes: MAX_IMPORT_MEGABYTES,
          })}
        </Text>
        {preview.error && (
          <Notice
            tone="wrong"
            title={preview.variables.name}
            message={getErrorMessage(preview.error)}
          />
        )}
        <Button
          variant="outline"
          icon={Download}
          label={t('imports.template')}
          loading={downloadTemplate.isPending}
          onPress={downloadTemplate.mutate}
        />
        <Button
          icon={Upload}
          label={t(preview.isPending ? 'imports.checking' : 'imports.choose')}
          loading={preview.isPending}
          onPress={chooseFile}
        />
      </Card>
      <SectionHeading title={t('imports.history')} />
      <QueryState
        query={imports}
        isEmpty={items => items.length === 0}
        empty={{ icon: FileSpreadsheet, message: t('imports.noHistory') }}
      >
        {items => items.map(record => <ImportCard key={record.id} record={record} />)}
      </QueryState>
    </Page>
  );
}
