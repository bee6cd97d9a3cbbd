import type { LibraryChapter } from '@ankpath/core/contract/library';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../utils/joinDetails';

interface ChapterCardProps {
  chapter: LibraryChapter;
  detail: string;
  badge?: ReactNode;
  onPress: () => void;
}

export function ChapterCard({ chapter, detail, badge, onPress }: ChapterCardProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = joinDetails(t('questions.classLevel', { level: chapter.classLevel }), detail);
  return (
    <Card compact onPress={onPress}>
      <ListRow title={chapter.name} subtitle={subtitle} badge={badge} showChevron />
    </Card>
  );
}
