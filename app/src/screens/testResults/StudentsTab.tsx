import {
  PARTICIPATION_STATUSES,
  type ParticipationStatus,
} from '@ankpath/core/contract/testResults';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useExportRankList, useStudentResults } from '../../hooks/queries/useTestResults';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ResultsTabProps } from './resultsTabProps';
import { StudentCard } from './StudentCard';
import { getStatusLabelKey, useTestPhase } from './testPhase';

export function StudentsTab({
  results,
  filter,
  pageProps,
  groupChip,
}: ResultsTabProps): ReactElement {
  const { t } = useTranslation();
  const { test, nameScope } = results;
  const phase = useTestPhase(results);
  const [status, setStatus] = useState<ParticipationStatus>('submitted');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const query = useStudentResults(results, { ...filter, status, search });
  const rankListExport = useExportRankList(test.id, filter);
  const notes = [
    nameScope !== 'all' && t(`testResults.students.nameScope.${nameScope}`),
    phase !== 'final' && phase !== 'upcoming' && t(`testResults.students.ranks.${phase}`),
  ].filter(Boolean);

  const listHeader = (
    <>
      <Row>
        <SearchField
          grow
          label={t('testResults.students.search')}
          value={searchText}
          onChange={setSearchText}
        />
        <Button
          label={t('testResults.students.export')}
          icon={Download}
          variant="outline"
          loading={rankListExport.isPending}
          onPress={() =>
            rankListExport.mutate(t('testResults.students.fileName', { title: test.title }))
          }
        />
      </Row>
      <Row role="radiogroup" aria-label={t('testResults.attendance')} wrap>
        {PARTICIPATION_STATUSES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(getStatusLabelKey(option, phase))}
            selected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </Row>
      {groupChip && <Row>{groupChip}</Row>}
      {notes.length > 0 && (
        <Text variant="caption" color="textMuted">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
  return (
    <ListPage
      {...pageProps}
      query={query}
      listHeader={listHeader}
      getKey={student => student.studentId}
      renderItem={student => <StudentCard student={student} sections={test.sections} />}
      empty={{
        icon: Users,
        message: t(
          search ? 'testResults.students.noMatch' : `testResults.students.empty.${status}`,
        ),
      }}
    />
  );
}
