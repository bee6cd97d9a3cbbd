import {
  BATCH_ACTIONS,
  batchAssignmentSchema,
  type BatchAssignment,
  type User,
} from '@ankpath/core/contract/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineQueryState } from '../../components/InlineQueryState';
import { FormChoiceField, FormMultiSelectField } from '../../components/FormFields';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
import { useCampusesWithBatches } from '../../hooks/queries/useCampuses';
import { useAssignBatches } from '../../hooks/queries/useUsers';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';
import { usePeopleOptions } from './usePeopleOptions';

interface AssignBatchesSheetProps {
  users: User[];
  onClose: () => void;
  onAssigned: () => void;
}

function findSharedCampusId(users: User[]): string | null {
  const campusId = users[0]?.campusId ?? null;
  return users.every(user => user.campusId === campusId) ? campusId : null;
}

export function AssignBatchesSheet({
  users,
  onClose,
  onAssigned,
}: AssignBatchesSheetProps): ReactElement {
  const { t } = useTranslation();
  const campusId = findSharedCampusId(users);
  const campuses = useCampusesWithBatches();
  const options = usePeopleOptions(campusId);
  const assignBatches = useAssignBatches();
  const form = useSchemaForm<BatchAssignment>({
    schema: batchAssignmentSchema,
    defaultValues: { userIds: users.map(user => user.id), batchIds: [], action: 'add' },
    async onSubmit(assignment) {
      await assignBatches.mutateAsync(assignment);
      showSuccessNotice(t('people.assign.done'));
      onAssigned();
    },
  });
  const fields = (
    <>
      <FormChoiceField
        control={form.control}
        name="action"
        label={t('people.assign.action')}
        hint={t(`people.assign.hints.${form.watch('action')}`)}
        options={BATCH_ACTIONS.map(value => ({
          value,
          label: t(`people.assign.actions.${value}`),
        }))}
      />
      <FormMultiSelectField
        control={form.control}
        name="batchIds"
        label={t('people.fields.batches')}
        options={options.batches}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t('people.assign.title')}
      onClose={onClose}
      footer={campusId && <SubmitButton form={form} disabled={!campuses.data} />}
    >
      {campusId ? (
        <InlineQueryState label={t('people.fields.batches')} query={campuses}>
          {() => fields}
        </InlineQueryState>
      ) : (
        <Notice tone="caution" message={t('people.assign.oneCampus')} />
      )}
    </Sheet>
  );
}
