import {
  DIFFICULTY_BANDS,
  type DifficultyBand,
  type DifficultyMix,
  type FillReply,
  type Quota,
  type Shortage,
} from '../contract/papers';
import type { QuestionType } from '../contract/questions';

type BandCounts = Record<DifficultyBand, number>;

/** What filling a paper needs to know about a question. */
export interface Candidate {
  id: string;
  subjectId: string;
  chapterId: string;
  type: QuestionType;
  difficulty: number;
  useCount: number;
  openForPractice: boolean;
}

/** The bands that stand in for each band, nearest first. */
const FALLBACK_BANDS: Record<DifficultyBand, DifficultyBand[]> = {
  easy: ['medium', 'hard'],
  medium: ['easy', 'hard'],
  hard: ['medium', 'easy'],
};

export function getDifficultyBand(difficulty: number): DifficultyBand {
  if (difficulty <= 2) {
    return 'easy';
  }
  return difficulty === 3 ? 'medium' : 'hard';
}

function countByBand(questions: readonly Candidate[]): BandCounts {
  const counts = { easy: 0, medium: 0, hard: 0 };
  for (const question of questions) {
    counts[getDifficultyBand(question.difficulty)]++;
  }
  return counts;
}

/** How many questions of each band bring `selected` up to `count`, as near to `mix` as possible. */
function allocateBands(
  count: number,
  mix: DifficultyMix,
  selected: readonly Candidate[],
): BandCounts {
  const selectedCounts = countByBand(selected);
  const addedCounts = { easy: 0, medium: 0, hard: 0 };
  const getDeficit = (band: DifficultyBand): number =>
    count * mix[band] - 100 * (selectedCounts[band] + addedCounts[band]);
  for (let total = selected.length; total < count; total++) {
    const band = DIFFICULTY_BANDS.reduce((a, b) => (getDeficit(b) > getDeficit(a) ? b : a));
    addedCounts[band]++;
  }
  return addedCounts;
}

function fillQuota(
  quota: Quota,
  mix: DifficultyMix,
  selected: readonly Candidate[],
  candidates: readonly Candidate[],
): { added: Candidate[]; shortage: Shortage } {
  const added = new Set<Candidate>();
  const chapterCounts = new Map<string, number>();
  const getChapterCount = ({ chapterId }: Candidate): number => chapterCounts.get(chapterId) ?? 0;
  const incrementChapterCount = (question: Candidate): void => {
    chapterCounts.set(question.chapterId, getChapterCount(question) + 1);
  };
  const compareCandidates = (a: Candidate, b: Candidate): number =>
    a.useCount - b.useCount ||
    getChapterCount(a) - getChapterCount(b) ||
    Number(a.openForPractice) - Number(b.openForPractice);

  /** Adds up to `count` questions of `band`, and returns how many it could not find. */
  function addQuestions(band: DifficultyBand, count: number): number {
    const pool = candidates.filter(
      candidate => getDifficultyBand(candidate.difficulty) === band && !added.has(candidate),
    );
    for (let remainingCount = count; remainingCount > 0; remainingCount--) {
      const best = pool.sort(compareCandidates).shift();
      if (!best) {
        return remainingCount;
      }
      added.add(best);
      incrementChapterCount(best);
    }
    return 0;
  }

  selected.forEach(incrementChapterCount);
  const allocation = allocateBands(quota.count, mix, selected);
  const missingByBand = {
    easy: addQuestions('easy', allocation.easy),
    medium: addQuestions('medium', allocation.medium),
    hard: addQuestions('hard', allocation.hard),
  };
  let missingCount = 0;
  for (const band of DIFFICULTY_BANDS) {
    let remainingCount = missingByBand[band];
    for (const fallbackBand of FALLBACK_BANDS[band]) {
      remainingCount = addQuestions(fallbackBand, remainingCount);
    }
    missingCount += remainingCount;
  }
  return { added: [...added], shortage: { ...quota, missingCount, missingByBand } };
}

/**
 * Chooses the `candidates` that complete `selected` to `quotas`. Within a difficulty band it takes the
 * least used, then those of the least covered chapter, then those that practice has never shown.
 */
export function selectPaperQuestions(
  quotas: readonly Quota[],
  mix: DifficultyMix,
  selected: readonly Candidate[],
  candidates: readonly Candidate[],
): FillReply {
  const results = quotas.map(quota => {
    const matchesQuota = ({ subjectId, type }: Candidate): boolean =>
      subjectId === quota.subjectId && type === quota.type;
    return fillQuota(quota, mix, selected.filter(matchesQuota), candidates.filter(matchesQuota));
  });
  const added = results.flatMap(result => result.added);
  return {
    addedQuestionIds: added.map(question => question.id),
    reusedCount: added.filter(question => question.useCount > 0).length,
    shortages: results
      .map(result => result.shortage)
      .filter(({ missingByBand }) => DIFFICULTY_BANDS.some(band => missingByBand[band] > 0)),
  };
}
