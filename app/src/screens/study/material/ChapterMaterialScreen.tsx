import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ListPage } from '../../../components/ListPage';
import { Text } from '../../../components/Text';
import { useChapterName } from '../../../hooks/queries/useLibrary';
import { useMaterials, useSavedMaterials } from '../../../hooks/queries/useMaterials';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../types/navigation';
import { MaterialCard } from './MaterialCard';

export function ChapterMaterialScreen({
  navigation,
  route,
}: ScreenProps<'ChapterMaterial'>): ReactElement {
  const { chapterId } = route.params;
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useMaterials(chapterId);
  const savedUrls = new Set(useSavedMaterials().data?.map(material => material.fileUrl));
  return (
    <ListPage
      title={t('study.material.title')}
      subtitle={useChapterName(chapterId)}
      query={query}
      getKey={material => material.id}
      listHeader={
        !isAdmin && Boolean(query.data?.length) && <Text>{t('study.material.offlineHint')}</Text>
      }
      renderItem={material => (
        <MaterialCard
          material={material}
          isSaved={savedUrls.has(material.fileUrl)}
          canManage={isAdmin}
        />
      )}
      empty={{
        icon: BookOpen,
        message: t(isAdmin ? 'study.material.emptyForAdmin' : 'study.material.empty'),
      }}
      footer={
        isAdmin && (
          <Row>
            <Button
              variant="outline"
              grow
              label={t('study.material.writeNote')}
              onPress={() => navigation.navigate('NoteEditor', { chapterId })}
            />
            <Button
              grow
              label={t('study.material.uploadPdf')}
              onPress={() => navigation.navigate('PdfUpload', { chapterId })}
            />
          </Row>
        )
      }
    />
  );
}
