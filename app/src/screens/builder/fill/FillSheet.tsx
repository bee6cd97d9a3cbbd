import type { FillReply, PaperSelection } from '@ankpath/core/contract/papers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/FormSheet';
import { InlineQueryState } from '../../../components/InlineQueryState';
import { useFillPaper } from '../../../hooks/queries/usePapers';
import { useSyllabus } from '../../../hooks/queries/useSyllabus';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { FillFields } from './FillFields';
import { fillFormSchema, toFillCriteria, type FillValues } from './fillForm';

interface FillSheetProps {
  selection: PaperSelection;
  initialValues: FillValues;
  onFill: (values: FillValues, reply: FillReply) => void;
  onClose: () => void;
}

export function FillSheet({
  selection,
  initialValues,
  onFill,
  onClose,
}: FillSheetProps): ReactElement {
  const { t } = useTranslation();
  const syllabus = useSyllabus();
  const fillPaper = useFillPaper();
  const form = useSchemaForm<FillValues>({
    schema: fillFormSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      if (syllabus.data) {
        const criteria = toFillCriteria(values, syllabus.data.subjects);
        onFill(values, await fillPaper.mutateAsync({ ...selection, ...criteria }));
      }
    },
  });
  return (
    <FormSheet
      title={t('builder.fill.title')}
      submitLabel={t('builder.fill.submit')}
      submitDisabled={!syllabus.data}
      form={form}
      onClose={onClose}
    >
      <InlineQueryState query={syllabus}>
        {({ subjects }) => <FillFields form={form} subjects={subjects} />}
      </InlineQueryState>
    </FormSheet>
  );
}
