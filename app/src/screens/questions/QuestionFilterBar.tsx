import {
  QUESTION_ORIGINS,
  QUESTION_STATUSES,
  type QuestionFilters,
} from '@ankpath/core/contract/questions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { useSyllabus } from '../../hooks/queries/useSyllabus';
import { findSyllabusPath, toSyllabusOptions } from '../../utils/syllabus';
import { DIFFICULTY_OPTIONS, getModeOptions, getTypeOptions } from './questionOptions';

interface QuestionFilterBarProps {
  filters: QuestionFilters;
  onChange: (filters: QuestionFilters) => void;
}

export function QuestionFilterBar({ filters, onChange }: QuestionFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const subjects = useSyllabus().data?.subjects ?? [];
  const { subject, chapter } = findSyllabusPath(subjects, filters.chapterId ?? filters.subjectId);
  const changeFilters = (changes: QuestionFilters): void => onChange({ ...filters, ...changes });

  return (
    <FilterBar>
      <FilterChip
        label={t('questions.fields.subject')}
        options={toSyllabusOptions(subjects)}
        value={filters.subjectId}
        onChange={subjectId =>
          changeFilters({ subjectId, chapterId: undefined, topicId: undefined })
        }
      />
      {subject && (
        <FilterChip
          label={t('questions.fields.chapter')}
          options={toSyllabusOptions(subject.chapters)}
          value={filters.chapterId}
          onChange={chapterId => changeFilters({ chapterId, topicId: undefined })}
        />
      )}
      {chapter && (
        <FilterChip
          label={t('questions.fields.topic')}
          options={toSyllabusOptions(chapter.topics)}
          value={filters.topicId}
          onChange={topicId => changeFilters({ topicId })}
        />
      )}
      <FilterChip
        label={t('questions.fields.type')}
        options={getTypeOptions(t)}
        value={filters.type}
        onChange={type => changeFilters({ type })}
      />
      <FilterChip
        label={t('questions.fields.difficulty')}
        options={DIFFICULTY_OPTIONS}
        value={filters.difficulty}
        onChange={difficulty => changeFilters({ difficulty })}
      />
      <FilterChip
        label={t('questions.fields.mode')}
        options={getModeOptions(t)}
        value={filters.mode}
        onChange={mode => changeFilters({ mode })}
      />
      <FilterChip
        label={t('questions.fields.status')}
        options={QUESTION_STATUSES.map(value => ({
          value,
          label: t(`questions.statuses.${value}`),
        }))}
        value={filters.status}
        onChange={status => changeFilters({ status })}
      />
      <FilterChip
        label={t('questions.fields.origin')}
        options={QUESTION_ORIGINS.map(value => ({ value, label: t(`questions.origins.${value}`) }))}
        value={filters.origin}
        onChange={origin => changeFilters({ origin })}
      />
    </FilterBar>
  );
}
