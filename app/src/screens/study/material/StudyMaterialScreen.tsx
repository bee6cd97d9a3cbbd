import { groupBy } from '@ankpath/core/rules/collections';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListPage } from '../../../components/ListPage';
import { useSavedMaterials } from '../../../hooks/queries/useMaterials';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { ChapterCard } from '../ChapterCard';
import { useChapterList } from '../useChapterList';

export function StudyMaterialScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const chapterList = useChapterList();
  const savedQuery = useSavedMaterials();
  const savedByChapter = groupBy(savedQuery.data ?? [], material => material.chapterId);
  return (
    <ListPage
      {...chapterList}
      title={t(isAdmin ? 'common.tabs.material' : 'study.material.title')}
      actions={
        isAdmin && (
          <Button
            variant="outline"
            compact
            icon={Sigma}
            label={t('common.tabs.formulas')}
            onPress={() => navigation.navigate('FormulaSheet')}
          />
        )
      }
      onRefresh={() => Promise.all([chapterList.query.refetch(), savedQuery.refetch()])}
      renderItem={chapter => {
        const saved = savedByChapter.get(chapter.id);
        return (
          <ChapterCard
            chapter={chapter}
            detail={t('study.material.count', { count: chapter.materialCount })}
            badge={
              saved && (
                <Badge
                  tone="right"
                  icon={Check}
                  label={t('study.material.savedCount', { count: saved.length })}
                />
              )
            }
            onPress={() => navigation.navigate('ChapterMaterial', { chapterId: chapter.id })}
          />
        );
      }}
    />
  );
}
