import type { Marking } from '../../contract/attempts';
import type { Finding, LossClass } from '../../contract/results';
import { groupBy } from '../collections';
import { sumMarks } from '../marks';
import { findStanding, type ScoreCount } from '../ranks';
import type { ClassifiedQuestion } from './losses';
import { getQuestionIds, summarizeQuestions, sumMarksLost, type NameLookup } from './questions';
import { listAnswerChanges } from './timeline';

const MAX_FINDING_COUNT = 3;

interface FindingsInput {
  questions: readonly ClassifiedQuestion[];
  marking: Marking;
  getName: NameLookup;
  /** Of the whole test. Empty unless the score of `questions` is ranked among them. */
  scoreCounts: readonly ScoreCount[];
}

function findBetterRank(input: FindingsInput, extraMarks: number): number | null {
  const { score } = summarizeQuestions(input.questions, input.marking);
  const actual = findStanding(input.scoreCounts, score);
  const possible = findStanding(input.scoreCounts, sumMarks([score, extraMarks]));
  return actual && possible && possible.rank < actual.rank ? possible.rank : null;
}

function describeAnswerChanges({ questions, marking }: FindingsInput): Finding {
  const changes = listAnswerChanges(questions, marking);
  const netMarks = sumMarks(changes.map(change => change.marksChange));
  return {
    kind: netMarks < 0 ? 'changesLost' : 'changesGained',
    marks: Math.abs(netMarks),
    questionIds: changes.map(change => change.questionId),
  };
}

/** Empty unless one of several chapters lost more than every other. */
function describeCostliestChapter({ questions, marking, getName }: FindingsInput): Finding[] {
  const chapterGroups = groupBy(questions, question => question.chapterId);
  const [first, second] = Array.from(chapterGroups, ([chapterId, members]) => ({
    kind: 'costliestChapter' as const,
    chapterName: getName(chapterId),
    marks: sumMarksLost(members, marking),
    questionIds: getQuestionIds(members.filter(question => question.lossClass !== null)),
  })).sort((left, right) => right.marks - left.marks);
  return first && second && first.marks > second.marks ? [first] : [];
}

/** Easy misses come first, as the cheapest marks to regain. The others follow by their marks. */
export function listFindings(input: FindingsInput): Finding[] {
  const selectClass = (lossClass: LossClass): ClassifiedQuestion[] =>
    input.questions.filter(question => question.lossClass === lossClass);
  const describeClass = (lossClass: LossClass): Pick<Finding, 'marks' | 'questionIds'> => ({
    marks: sumMarksLost(selectClass(lossClass), input.marking),
    questionIds: getQuestionIds(selectClass(lossClass)),
  });

  const easyMisses = describeClass('easyMiss');
  const { timeSec } = summarizeQuestions(selectClass('struggled'), input.marking);
  const otherFindings: Finding[] = [
    { kind: 'neverReached', ...describeClass('neverReached') },
    { kind: 'rushed', ...describeClass('rushed') },
    { kind: 'struggled', ...describeClass('struggled'), timeSec },
    describeAnswerChanges(input),
    ...describeCostliestChapter(input),
  ];
  const findings: Finding[] = [
    { kind: 'easyMiss', ...easyMisses, possibleRank: findBetterRank(input, easyMisses.marks) },
    ...otherFindings.sort((left, right) => right.marks - left.marks),
  ];
  return findings.filter(finding => finding.marks > 0).slice(0, MAX_FINDING_COUNT);
}
