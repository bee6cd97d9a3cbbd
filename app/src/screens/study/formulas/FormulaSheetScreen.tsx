import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../../components/ListPage';
import { SearchField } from '../../../components/SearchField';
import { useFormulas } from '../../../hooks/queries/useFormulas';
import { findLibraryChapter, useLibrary } from '../../../hooks/queries/useLibrary';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { ChapterCard } from '../ChapterCard';
import { useChapterList } from '../useChapterList';
import { FormulaCard } from './FormulaCard';

export function FormulaSheetScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const library = useLibrary().data;
  const chapterList = useChapterList();
  const matches = useFormulas({ search });
  const pageProps = {
    title: t('study.formulas.title'),
    toolbar: (
      <SearchField label={t('study.formulas.search')} value={searchText} onChange={setSearchText} />
    ),
  };

  // Both branches render a ListPage, so the search field keeps its focus when they switch.
  return search === '' ? (
    <ListPage
      {...pageProps}
      {...chapterList}
      renderItem={chapter => (
        <ChapterCard
          chapter={chapter}
          detail={t('study.formulas.count', { count: chapter.formulaCount })}
          onPress={() => navigation.navigate('ChapterFormulas', { chapterId: chapter.id })}
        />
      )}
    />
  ) : (
    <ListPage
      {...pageProps}
      query={matches}
      getKey={formula => formula.id}
      empty={{ icon: Search, message: t('study.formulas.noMatches') }}
      renderItem={formula => (
        <FormulaCard
          formula={formula}
          chapterName={findLibraryChapter(library, formula.chapterId)?.name}
        />
      )}
    />
  );
}
