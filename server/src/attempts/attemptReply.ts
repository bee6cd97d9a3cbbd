import type {
  Answers,
  Attempt,
  AttemptSummary,
  HeldAnswers,
} from '@ankpath/core/contract/attempts';
import { countAnswered, mergeAnswer } from '@ankpath/core/rules/answers';
import { getRankStatus, type Standing } from '@ankpath/core/rules/ranks';
import type { Database } from '../database/connection';
import { getStandings } from '../scoring/scoreCounts';
import type { FrozenTest } from '../tests/frozenTest';
import { NO_CHOICE_STAMP, type AnswerChange } from './answerChanges';
import { readPendingChanges, type AnswerSheet } from './readAnswers';
import type { AttemptRow } from './tables';

type ScoreColumns = Pick<AttemptRow, 'score' | 'scoreWithHeld' | 'solutionsAt'>;
type HeldColumns = Pick<AttemptRow, 'heldStatus' | 'heldCount'>;
type SummaryColumns = ScoreColumns &
  HeldColumns &
  Pick<
    AttemptRow,
    'id' | 'testId' | 'studentId' | 'status' | 'startedAt' | 'deadline' | 'submittedAt'
  >;

/** Before solutions are out, a score with held answers would let a student test guesses. */
export function getOwnScore(row: ScoreColumns, now: Date): number | null {
  return now >= row.solutionsAt ? (row.scoreWithHeld ?? row.score) : row.score;
}

export function toHeldAnswers(row: HeldColumns): HeldAnswers | null {
  return row.heldStatus && { status: row.heldStatus, count: row.heldCount };
}

export function toAttemptSummary(
  row: SummaryColumns,
  endAt: Date,
  standing: Standing | undefined,
  now: Date,
): AttemptSummary {
  return {
    id: row.id,
    testId: row.testId,
    studentId: row.studentId,
    status: row.status,
    startedAt: row.startedAt.toISOString(),
    deadline: row.deadline.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
    solutionsAt: row.solutionsAt.toISOString(),
    score: getOwnScore(row, now),
    rank: standing?.rank ?? null,
    percentile: standing?.percentile ?? null,
    rankedCount: standing?.rankedCount ?? null,
    rankStatus: getRankStatus(endAt, standing !== undefined, now),
    heldAnswers: toHeldAnswers(row),
  };
}

/** By attempt ID, for attempts of closed tests. There is no entry while a rank is pending. */
export async function getAttemptStandings(
  db: Database,
  rows: readonly AttemptRow[],
): Promise<Map<string, Standing | undefined>> {
  const queries = rows.flatMap(({ id, testId, score, keyRevision }) =>
    score === null ? [] : { id, testId, groupId: testId, score, keyRevision },
  );
  const standings = await getStandings(db, queries);
  return new Map(queries.map(({ id }, index) => [id, standings[index] ?? undefined]));
}

function mergeHeldChanges(sheet: AnswerSheet = [], heldChanges: AnswerChange[] = []): AnswerSheet {
  const merged = [...sheet];
  for (const { questionIndex, answer } of heldChanges) {
    merged[questionIndex] = mergeAnswer(sheet[questionIndex], answer);
  }
  return merged;
}

export function toAttempt(summary: AttemptSummary, test: FrozenTest, sheet: AnswerSheet): Attempt {
  const answers: Answers = {};
  for (const question of test.questions) {
    const answer = sheet[question.index];
    if (answer) {
      answers[question.id] =
        answer.at === NO_CHOICE_STAMP ? { ...answer, at: summary.startedAt } : answer;
    }
  }
  return { ...summary, answers, answeredCount: countAnswered(answers) };
}

/** What each owner may see at `now` of attempts of one test, in the order of `rows`. */
export async function buildAttempts(
  db: Database,
  test: FrozenTest,
  rows: readonly AttemptRow[],
  sheets: ReadonlyMap<string, AnswerSheet>,
  now: Date,
): Promise<Attempt[]> {
  const standings = await getAttemptStandings(db, now >= test.endAt ? rows : []);
  const releasedRows = rows.filter(row => now >= row.solutionsAt);
  const heldChanges = await readPendingChanges(db, releasedRows);
  return rows.map(row => {
    const summary = toAttemptSummary(row, test.endAt, standings.get(row.id), now);
    return toAttempt(summary, test, mergeHeldChanges(sheets.get(row.id), heldChanges.get(row.id)));
  });
}
