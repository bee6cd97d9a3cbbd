import type { Marking } from '../contract/attempts';
import type { Stream } from '../contract/common';
import type { QuestionType } from '../contract/questions';

export const PATTERN_NAMES = ['jeeMain', 'neet'] as const;
export type PatternName = (typeof PATTERN_NAMES)[number];

export interface PaperPattern extends Marking {
  stream: Stream;
  durationMin: number;
  /** By subject name, in paper order. */
  questionCounts: Record<string, Partial<Record<QuestionType, number>>>;
}

export const PAPER_PATTERNS: Record<PatternName, PaperPattern> = {
  jeeMain: {
    stream: 'JEE',
    durationMin: 180,
    correctMarks: 4,
    wrongMarks: -1,
    questionCounts: {
      Physics: { single: 20, numeric: 5 },
      Chemistry: { single: 20, numeric: 5 },
      Mathematics: { single: 20, numeric: 5 },
    },
  },
  neet: {
    stream: 'NEET',
    durationMin: 180,
    correctMarks: 4,
    wrongMarks: -1,
    questionCounts: {
      Physics: { single: 45 },
      Chemistry: { single: 45 },
      Biology: { single: 90 },
    },
  },
};
