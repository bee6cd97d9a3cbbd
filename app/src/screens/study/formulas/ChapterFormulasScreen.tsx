import Plus from 'lucide-react-native/icons/plus';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListPage } from '../../../components/ListPage';
import { useFormulas } from '../../../hooks/queries/useFormulas';
import { useChapterName } from '../../../hooks/queries/useLibrary';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../types/navigation';
import { FormulaCard } from './FormulaCard';

export function ChapterFormulasScreen({
  navigation,
  route,
}: ScreenProps<'ChapterFormulas'>): ReactElement {
  const { chapterId } = route.params;
  const { t } = useTranslation();
  const isStaff = useCurrentUser().role !== 'student';
  return (
    <ListPage
      title={t('common.tabs.formulas')}
      subtitle={useChapterName(chapterId)}
      query={useFormulas({ chapterId })}
      getKey={formula => formula.id}
      renderItem={formula => <FormulaCard formula={formula} />}
      empty={{
        icon: Sigma,
        message: t(isStaff ? 'study.formulas.emptyForStaff' : 'study.formulas.empty'),
      }}
      footer={
        isStaff && (
          <Button
            icon={Plus}
            label={t('study.formulas.add')}
            onPress={() => navigation.navigate('FormulaEditor', { chapterId })}
          />
        )
      }
    />
  );
}
