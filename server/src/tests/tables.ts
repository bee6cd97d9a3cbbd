import type { Section } from '@ankpath/core/contract/attempts';
import type { Stream } from '@ankpath/core/contract/common';
import type { AnswerKey, QuestionSource, QuestionType } from '@ankpath/core/contract/questions';
import type { RichDocument } from '@ankpath/core/contract/richText';
import type { SolutionPolicy, TestScope } from '@ankpath/core/contract/tests';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { JsonColumn } from '../database/columns';

export interface TestTables {
  series: { id: Generated<string>; name: string; stream: Stream };
  tests: {
    id: Generated<string>;
    title: string;
    scope: TestScope;
    authorId: string;
    campusId: string | null;
    seriesId: string | null;
    startAt: Date;
    endAt: Date;
    durationMin: number;
    correctMarks: number;
    wrongMarks: number;
    solutions: SolutionPolicy;
    questionCount: number;
    createdAt: Date;
    publishedAt: Date | null;
    sections: ColumnType<Section[], never, string>;
    keyRevision: Generated<number>;
    isReleaseProcessed: Generated<boolean>;
  };
  testBatches: { testId: string; batchId: string };
  testQuestions: {
    testId: string;
    questionId: string;
    questionIndex: number;
    awaitsOpening: Generated<boolean>;
  };
  paperQuestions: {
    testId: string;
    questionIndex: number;
    questionId: string;
    type: QuestionType;
    optionCount: number;
    difficulty: number;
    subjectId: string;
    chapterId: string;
    topicId: string;
    fingerprint: string;
    answer: JsonColumn<AnswerKey>;
    stemDocument: JsonColumn<RichDocument>;
    optionDocuments: JsonColumn<RichDocument[]>;
    solutionDocument: JsonColumn<RichDocument>;
    source: JsonColumn<QuestionSource>;
  };
  compressedPapers: { testId: string; gzippedJson: Buffer };
  keyCorrections: {
    id: Generated<string>;
    testId: string;
    questionId: string;
    keyRevision: number;
    accepted: JsonColumn<AnswerKey[]>;
    dropped: boolean;
    reason: string;
    authorId: string;
    createdAt: Date;
  };
}

export type TestRow = Selectable<TestTables['tests']>;
