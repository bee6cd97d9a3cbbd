import type { Stream } from '../contract/common';
import type { PracticeMode, PracticeOutcome } from '../contract/practice';
import {
  MAX_DIFFICULTY,
  MIN_DIFFICULTY,
  QUESTION_MODES,
  type AnswerKey,
  type AnswerValue,
  type QuestionMode,
} from '../contract/questions';
import { markAnswer, type AnswerOutcome } from './marking';

const CORRECT_STREAK_TO_RAISE = 3;
const WRONG_STREAK_TO_LOWER = 2;
export const DRILL_QUESTION_COUNT = 10;

/** A longer time means that the phone was put down, and is recorded as this. */
const MAX_ANSWER_TIME_SEC = 3600;

/** 180 minutes over 75 (JEE Main), 180 (NEET) or 150 (MHT-CET) questions. Foundation has no exam. */
const EXAM_PACES_SEC: Record<Stream, number> = { JEE: 144, NEET: 60, MHTCET: 72, Foundation: 90 };

export interface LevelState {
  level: number;
  correctStreak: number;
  wrongStreak: number;
}

export const INITIAL_LEVEL_STATE: LevelState = { level: 2, correctStreak: 0, wrongStreak: 0 };

export interface QuestionCandidate {
  id: string;
  difficulty: number;
  /** Absent if the student has never seen the question. */
  exposure?: { lastSeenAt: Date; isLastAnswerWrong: boolean };
}

export function getExamPaceSec(stream: Stream | null): number {
  return EXAM_PACES_SEC[stream ?? 'JEE'];
}

export function getQuestionModes(mode: PracticeMode): readonly QuestionMode[] {
  if (mode === 'mixed' || mode === 'mistakes') {
    return QUESTION_MODES;
  }
  return [mode === 'speed' ? 'standard' : mode];
}

export function advanceLevel(state: LevelState, outcome: AnswerOutcome): LevelState {
  if (outcome === 'blank') {
    return state;
  }
  const correctStreak = outcome === 'correct' ? state.correctStreak + 1 : 0;
  const wrongStreak = outcome === 'wrong' ? state.wrongStreak + 1 : 0;
  if (correctStreak >= CORRECT_STREAK_TO_RAISE && state.level < MAX_DIFFICULTY) {
    return { level: state.level + 1, correctStreak: 0, wrongStreak: 0 };
  }
  if (wrongStreak >= WRONG_STREAK_TO_LOWER && state.level > MIN_DIFFICULTY) {
    return { level: state.level - 1, correctStreak: 0, wrongStreak: 0 };
  }
  return { level: state.level, correctStreak, wrongStreak };
}

/** Lower is served sooner: unseen, then last answered wrong, then the rest. */
function getPriority({ exposure }: QuestionCandidate): number {
  if (!exposure) {
    return 0;
  }
  return exposure.isLastAnswerWrong ? 1 : 2;
}

/** The candidates of `level`, or else of the nearest level that has any, the lower on a tie. */
export function filterNearestLevel(
  candidates: readonly QuestionCandidate[],
  level: number,
): QuestionCandidate[] {
  const [nearestLevel] = [...new Set(candidates.map(candidate => candidate.difficulty))].sort(
    (first, second) => Math.abs(first - level) - Math.abs(second - level) || first - second,
  );
  return candidates.filter(candidate => candidate.difficulty === nearestLevel);
}

/** `candidates` must not hold a question that the session has already served. */
export function selectQuestion(
  candidates: readonly QuestionCandidate[],
  level: number,
): QuestionCandidate | undefined {
  const getLastSeenMs = ({ exposure }: QuestionCandidate): number =>
    exposure?.lastSeenAt.getTime() ?? 0;
  return filterNearestLevel(candidates, level).sort(
    (first, second) =>
      getPriority(first) - getPriority(second) || getLastSeenMs(first) - getLastSeenMs(second),
  )[0];
}

/** `timeLimitSec` is null outside a speed drill. */
export function markPracticeAnswer(
  { value, timeSec }: { value: AnswerValue; timeSec: number },
  key: AnswerKey,
  timeLimitSec: number | null,
): PracticeOutcome {
  const outcome = markAnswer(value, [key]);
  const hasTimedOut = timeLimitSec !== null && (outcome === 'blank' || timeSec > timeLimitSec);
  return hasTimedOut ? 'timedOut' : outcome;
}

export function toAnswerOutcome(outcome: PracticeOutcome): AnswerOutcome {
  return outcome === 'timedOut' ? 'wrong' : outcome;
}

export function clampAnswerTimeSec(timeSec: number, timeLimitSec: number | null): number {
  return Math.min(Math.round(timeSec), timeLimitSec ?? MAX_ANSWER_TIME_SEC);
}
