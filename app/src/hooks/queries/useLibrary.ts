import type { Library, LibraryChapter } from '@ankpath/core/contract/library';
import { fetchLibrary, readStoredLibrary } from '../../services/libraryCache';
import { queryClient } from '../../services/queryClient';
import type { QueryResult } from './combineQueries';
import { useOfflineQuery } from './useOfflineQuery';

const LIBRARY_KEY = ['library'] as const;

export function useLibrary(): QueryResult<Library> {
  return useOfflineQuery({
    queryKey: LIBRARY_KEY,
    fetchData: fetchLibrary,
    readStoredData: readStoredLibrary,
  });
}

export function findLibraryChapter(
  library: Library | undefined,
  chapterId: string,
): LibraryChapter | undefined {
  return library?.subjects
    .flatMap(subject => subject.chapters)
    .find(chapter => chapter.id === chapterId);
}

export function useChapterName(chapterId: string): string | undefined {
  return findLibraryChapter(useLibrary().data, chapterId)?.name;
}

export function invalidateLibrary(): void {
  void queryClient.invalidateQueries({ queryKey: LIBRARY_KEY });
}
