import type { Material } from '@ankpath/core/contract/library';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { useDeleteMaterial } from '../../../hooks/queries/useMaterials';
import { formatFileSize } from '../../../utils/formatNumber';
import { joinDetails } from '../../../utils/joinDetails';
import { ItemActions } from '../ItemActions';

const KIND_DISCS = {
  note: { icon: NotebookText, tone: 'teal' },
  pdf: { icon: FileText, tone: 'info' },
} as const;

interface MaterialCardProps {
  material: Material;
  isSaved: boolean;
  canManage: boolean;
}

export function MaterialCard({ material, isSaved, canManage }: MaterialCardProps): ReactElement {
  const { id: materialId, chapterId, kind, title, sizeBytes } = material;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMaterial = useDeleteMaterial();
  const openEditor = (): void => navigation.navigate('NoteEditor', { chapterId, materialId });
  return (
    <Card>
      <ListRow
        leading={<IconDisc {...KIND_DISCS[kind]} />}
        title={title}
        subtitle={joinDetails(
          t(`study.material.kinds.${kind}`),
          sizeBytes !== null && formatFileSize(sizeBytes),
          canManage && material.modelWritten && t('questions.modelWritten'),
        )}
        badge={isSaved && <Badge tone="right" icon={Check} label={t('study.material.saved')} />}
        onPress={() => navigation.navigate('MaterialViewer', { chapterId, materialId })}
      />
      {canManage && (
        <ItemActions
          name={title}
          onEdit={kind === 'note' ? openEditor : undefined}
          onRemove={() => deleteMaterial.mutateAsync(materialId)}
        />
      )}
    </Card>
  );
}
