import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PdfView } from '../../../components/PdfView';
import { Text } from '../../../components/Text';

interface PdfReaderProps {
  uri: string;
  onDownloadAgain: () => void;
}

export function PdfReader({ uri, onDownloadAgain }: PdfReaderProps): ReactElement {
  const { t } = useTranslation();
  const [position, setPosition] = useState<{ page: number; pageCount: number }>();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon={CircleAlert}
        message={t('study.material.unreadable')}
        action={{ label: t('study.material.downloadAgain'), onPress: onDownloadAgain }}
      />
    );
  }
  return (
    <>
      <PdfView
        uri={uri}
        onPageChange={(page, pageCount) => setPosition({ page, pageCount })}
        onError={() => setHasFailed(true)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {position ? t('study.material.page', position) : t('common.loading')}
      </Text>
    </>
  );
}
