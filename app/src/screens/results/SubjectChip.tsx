import type { Section } from '@ankpath/core/contract/attempts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components/FilterChip';

interface SubjectChipProps {
  sections: Section[];
  subjectId: string | undefined;
  onChange: (subjectId: string | undefined) => void;
}

/** Renders nothing for a paper of one subject. */
export function SubjectChip({
  sections,
  subjectId,
  onChange,
}: SubjectChipProps): ReactElement | null {
  const { t } = useTranslation();
  if (sections.length < 2) {
    return null;
  }
  return (
    <FilterChip
      label={t('results.review.subject')}
      options={sections.map(section => ({ value: section.subjectId, label: section.name }))}
      value={subjectId}
      onChange={onChange}
    />
  );
}
