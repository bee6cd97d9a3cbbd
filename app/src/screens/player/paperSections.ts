import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';

export interface PaperSection {
  name: string;
  /** The index in the paper of its first question. */
  startIndex: number;
  questions: PaperQuestion[];
}

export function getPaperSections({ sections, questions }: Paper): PaperSection[] {
  return sections.map(({ subjectId, name }) => ({
    name,
    startIndex: questions.findIndex(question => question.subjectId === subjectId),
    questions: questions.filter(question => question.subjectId === subjectId),
  }));
}
