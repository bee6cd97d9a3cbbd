import { ROLES, type Role, type Stream } from '@ankpath/core/contract/common';
import { useTranslation } from 'react-i18next';
import { useBatches, useCampuses } from '../../hooks/queries/useCampuses';
import type { Option } from '../../types/option';
import { getStreamOptions } from '../../utils/streamOptions';

interface PeopleOptions {
  roles: Option<Role>[];
  streams: Option<Stream>[];
  campuses: Option<string>[];
  batches: Option<string>[];
}

/** `batches` are those of `campusId`: of every campus if it is undefined, and none if it is null. */
export function usePeopleOptions(campusId?: string | null): PeopleOptions {
  const { t } = useTranslation();
  const campuses = useCampuses().data ?? [];
  const batches = useBatches().data ?? [];
  const spansCampuses = campusId === undefined && campuses.length > 1;
  return {
    roles: ROLES.map(value => ({ value, label: t(`common.roles.${value}`) })),
    streams: getStreamOptions(t),
    campuses: campuses.map(campus => ({ value: campus.id, label: campus.name })),
    batches: batches
      .filter(batch => campusId === undefined || batch.campusId === campusId)
      .map(batch => ({
        value: batch.id,
        label: batch.name,
        description: spansCampuses ? batch.campusName : undefined,
      })),
  };
}
