import type { NameScope } from '../contract/testResults';
import type { TestInput, TestScope, TestStatus } from '../contract/tests';
import { canManageCampus, type Actor } from './access';
import { getTestSolutionsAt } from './release';

export interface PublishProblem {
  code: 'noQuestions' | 'noBatch' | 'emptyWindow' | 'windowOver' | 'correctMarks' | 'wrongMarks';
  field: keyof TestInput;
  /** Fit to show. */
  message: string;
}

interface TestTiming {
  publishedAt: Date | null;
  endAt: Date;
}

interface TestOwnership {
  scope: TestScope;
  authorId: string;
  /** The author's campus. Null for head office. */
  campusId: string | null;
}

export function getTestStatus(test: TestTiming, now: Date): TestStatus {
  if (!test.publishedAt) {
    return 'draft';
  }
  return now < test.endAt ? 'published' : 'closed';
}

export function findPublishProblem(test: TestInput, now: Date): PublishProblem | null {
  if (test.questionIds.length === 0) {
    return { code: 'noQuestions', field: 'questionIds', message: 'Add at least one question.' };
  }
  if (test.scope === 'college' && test.batchIds.length === 0) {
    return { code: 'noBatch', field: 'batchIds', message: 'Choose at least one batch.' };
  }
  if (Date.parse(test.endAt) <= Date.parse(test.startAt)) {
    return { code: 'emptyWindow', field: 'endAt', message: 'The end must be after the start.' };
  }
  if (Date.parse(test.endAt) <= now.getTime()) {
    return { code: 'windowOver', field: 'endAt', message: 'The end time has already passed.' };
  }
  if (test.correctMarks <= 0) {
    const message = 'A correct answer must earn more than 0 marks.';
    return { code: 'correctMarks', field: 'correctMarks', message };
  }
  if (test.wrongMarks >= test.correctMarks) {
    const message = 'A wrong answer must earn less than a correct one.';
    return { code: 'wrongMarks', field: 'wrongMarks', message };
  }
  return null;
}

/** Whether `actor` may edit, publish, correct or delete the test. */
export function canManageTest(actor: Actor, test: TestOwnership): boolean {
  if (actor.headOffice || actor.id === test.authorId) {
    return true;
  }
  return test.scope === 'college' && canManageCampus(actor, test.campusId);
}

/** Whether a member of staff who can see the test may also see its questions and keys. */
export function canReadPaper(actor: Actor, test: TestOwnership & TestTiming, now: Date): boolean {
  if (test.scope === 'college' || canManageTest(actor, test)) {
    return true;
  }
  return test.publishedAt !== null && now >= getTestSolutionsAt(test);
}

/** The students whom a member of staff may see by name in the results of the test. */
export function getNameScope(actor: Actor, test: TestOwnership): NameScope {
  if (actor.headOffice || (test.scope === 'national' && canManageTest(actor, test))) {
    return 'all';
  }
  return actor.role === 'admin' ? 'campus' : 'batches';
}

/** Whether a member of staff who can see an attempt may accept or decline its held answers. */
export function canDecideHeldAnswers(actor: Actor, test: TestOwnership): boolean {
  return test.scope === 'college' || canManageTest(actor, test);
}

/** Groups questions by subject, in order of first appearance, and otherwise keeps their order. */
export function sortIntoSections<Item extends { subjectId: string }>(
  questions: readonly Item[],
): Item[] {
  const subjectIds = [...new Set(questions.map(question => question.subjectId))];
  return subjectIds.flatMap(id => questions.filter(question => question.subjectId === id));
}
