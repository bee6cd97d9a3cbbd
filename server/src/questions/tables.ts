import type { AnswerKey, QuestionMode, QuestionType } from '@ankpath/core/contract/questions';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { Generated, GeneratedAlways } from 'kysely';
import type { JsonColumn } from '../database/columns';

export interface QuestionTables {
  questions: {
    id: Generated<string>;
    topicId: string;
    authorId: string | null;
    campusId: string | null;
    createdAt: Date;
    editedAt: Date | null;
    regradedEditedAt: Date | null;
    sequenceNumber: GeneratedAlways<number>;
    difficulty: number;
    openForPractice: Generated<boolean>;
    needsEdit: Generated<boolean>;
    hasSolution: boolean;
    type: QuestionType;
    mode: QuestionMode;
  };
  questionContents: {
    questionId: string;
    starterKey: string | null;
    fingerprint: string;
    answer: JsonColumn<AnswerKey>;
    searchText: string;
    stem: string;
    options: string[];
    solution: string;
    stemDocument: JsonColumn<RichDocument>;
    optionDocuments: JsonColumn<RichDocument[]>;
    solutionDocument: JsonColumn<RichDocument>;
  };
}
