import {
  difficultyMixSchema,
  fillSchema,
  quotaCountSchema,
  type DifficultyMix,
  type FillInput,
} from '@ankpath/core/contract/papers';
import {
  QUESTION_TYPES,
  type QuestionMode,
  type QuestionType,
} from '@ankpath/core/contract/questions';
import type { Chapter, Subject } from '@ankpath/core/contract/syllabus';
import { PAPER_PATTERNS, type PatternName } from '@ankpath/core/rules/patterns';
import Joi from 'joi';

type TypeCounts = Partial<Record<QuestionType, number>>;

export interface FillValues {
  pattern: PatternName | 'custom';
  /** Only for the custom pattern, like `counts`. */
  subjectId: string;
  counts: TypeCounts;
  /** By subject ID. No chapter stands for all of the subject's chapters. */
  chapterIds: Record<string, string[] | undefined>;
  modes: QuestionMode[];
  difficultyMix: DifficultyMix;
}

export interface FillSection {
  subject: Subject;
  /** The chapters that the pattern allows. */
  chapters: Chapter[];
  counts: TypeCounts;
}

export const DEFAULT_FILL_VALUES: FillValues = {
  pattern: 'jeeMain',
  subjectId: '',
  counts: { single: 10, multi: 0, numeric: 0 },
  chapterIds: {},
  modes: ['standard'],
  difficultyMix: { easy: 30, medium: 40, hard: 30 },
};

export const fillFormSchema = Joi.object<FillValues>({
  pattern: Joi.string(),
  subjectId: Joi.when('pattern', { is: 'custom', then: Joi.string().required() }),
  counts: Joi.when('pattern', {
    is: 'custom',
    then: Joi.object().pattern(Joi.string(), quotaCountSchema.empty('')),
  }),
  chapterIds: Joi.object(),
  modes: fillSchema.extract('modes'),
  difficultyMix: difficultyMixSchema,
});

/** The subjects to fill, in paper order. */
export function getFillSections(values: FillValues, subjects: Subject[]): FillSection[] {
  if (values.pattern === 'custom') {
    return subjects
      .filter(subject => subject.id === values.subjectId)
      .map(subject => ({ subject, chapters: subject.chapters, counts: values.counts }));
  }
  const { stream, questionCounts } = PAPER_PATTERNS[values.pattern];
  return Object.entries(questionCounts).flatMap(([subjectName, counts]) =>
    subjects
      .filter(subject => subject.name === subjectName)
      .map(subject => ({
        subject,
        chapters: subject.chapters.filter(chapter => chapter.streams.includes(stream)),
        counts,
      })),
  );
}

export function toFillCriteria(
  values: FillValues,
  subjects: Subject[],
): Omit<FillInput, 'questionIds' | 'testId'> {
  const sections = getFillSections(values, subjects);
  return {
    quotas: sections.flatMap(({ subject, counts }) =>
      QUESTION_TYPES.map(type => ({ subjectId: subject.id, type, count: counts[type] ?? 0 })),
    ),
    chapterIds: sections.flatMap(({ subject, chapters }) => {
      const allIds = chapters.map(chapter => chapter.id);
      const chosenIds = allIds.filter(id => values.chapterIds[subject.id]?.includes(id));
      return chosenIds.length > 0 ? chosenIds : allIds;
    }),
    modes: values.modes,
    difficultyMix: values.difficultyMix,
  };
}
