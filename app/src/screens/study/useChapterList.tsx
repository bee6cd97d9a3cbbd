import type { LibraryChapter } from '@ankpath/core/contract/library';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../components/EmptyState';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useLibrary } from '../../hooks/queries/useLibrary';
import type { ListQuery } from '../../types/listQuery';

interface ChapterList {
  query: ListQuery<LibraryChapter>;
  getKey: (chapter: LibraryChapter) => string;
  empty: EmptyStateProps;
  listHeader: ReactElement | undefined;
}

/** The ListPage props that show the library's chapters under one tab per subject. */
export function useChapterList(): ChapterList {
  const { t } = useTranslation();
  const query = useLibrary();
  const [subjectId, setSubjectId] = useState<string>();
  const subjects = query.data?.subjects ?? [];
  const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
  const options = subjects.map(({ id, name }) => ({ value: id, label: name }));
  return {
    query: { ...query, data: query.data && (subject?.chapters ?? []) },
    getKey: chapter => chapter.id,
    empty: { message: t('study.noChapters') },
    listHeader: subject && (
      <SegmentedTabs options={options} value={subject.id} onChange={setSubjectId} />
    ),
  };
}
