import type { Subject } from '@ankpath/core/contract/syllabus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSyllabusPath, toSyllabusOptions } from '../../utils/syllabus';
import type { FieldProps } from '../Field';
import { Column } from '../Layout';
import { SelectField } from '../SelectField';

interface SyllabusPickerProps extends Pick<FieldProps, 'error' | 'focusRef'> {
  subjects: readonly Subject[];
  /** What is being picked. */
  level: 'chapter' | 'topic';
  /** The ID of the chapter or topic. Empty until one is picked. */
  value: string;
  onChange: (id: string) => void;
}

/** Picks a subject, then a chapter, then optionally a topic. */
export function SyllabusPicker({
  subjects,
  level,
  value,
  onChange,
  error,
  focusRef,
}: SyllabusPickerProps): ReactElement {
  const { t } = useTranslation();
  const [ancestorId, setAncestorId] = useState<string>();
  const { subject, chapter, topic } = findSyllabusPath(subjects, value || ancestorId);

  function pickAncestor(id: string): void {
    if (id !== subject?.id && id !== chapter?.id) {
      setAncestorId(id);
      onChange('');
    }
  }

  return (
    <Column gap="gap">
      <SelectField
        label={t('questions.fields.subject')}
        options={toSyllabusOptions(subjects)}
        value={subject?.id}
        onChange={pickAncestor}
        error={subject ? undefined : error}
        focusRef={focusRef}
      />
      <SelectField
        label={t('questions.fields.chapter')}
        options={toSyllabusOptions(subject?.chapters)}
        value={chapter?.id}
        onChange={level === 'chapter' ? onChange : pickAncestor}
        disabled={!subject}
        error={subject && (!chapter || level === 'chapter') ? error : undefined}
      />
      {level === 'topic' && (
        <SelectField
          label={t('questions.fields.topic')}
          options={toSyllabusOptions(chapter?.topics)}
          value={topic?.id}
          onChange={onChange}
          disabled={!chapter}
          error={chapter ? error : undefined}
        />
      )}
    </Column>
  );
}
