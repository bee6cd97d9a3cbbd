import type { UserFilters } from '@ankpath/core/contract/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { usePeopleOptions } from './usePeopleOptions';

interface PeopleFiltersProps {
  filters: UserFilters;
  onChange: (filters: UserFilters) => void;
}

export function PeopleFilters({ filters, onChange }: PeopleFiltersProps): ReactElement {
  const { t } = useTranslation();
  const options = usePeopleOptions(filters.campusId);
  const statusOptions = [
    { value: true, label: t('people.active') },
    { value: false, label: t('people.deactivated') },
  ];
  return (
    <FilterBar>
      {options.campuses.length > 1 && (
        <FilterChip
          label={t('people.fields.campus')}
          options={options.campuses}
          value={filters.campusId}
          onChange={campusId => onChange({ ...filters, campusId, batchId: undefined })}
        />
      )}
      <FilterChip
        label={t('people.fields.batch')}
        options={options.batches}
        value={filters.batchId}
        onChange={batchId => onChange({ ...filters, batchId })}
      />
      <FilterChip
        label={t('people.fields.role')}
        options={options.roles}
        value={filters.role}
        onChange={role => onChange({ ...filters, role })}
      />
      <FilterChip
        label={t('people.fields.stream')}
        options={options.streams}
        value={filters.stream}
        onChange={stream => onChange({ ...filters, stream })}
      />
      <FilterChip
        label={t('people.fields.status')}
        options={statusOptions}
        value={filters.active}
        onChange={active => onChange({ ...filters, active })}
      />
    </FilterBar>
  );
}
