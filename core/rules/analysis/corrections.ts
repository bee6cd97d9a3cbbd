import type { Marking } from '../../contract/attempts';
import type { Correction, EffectiveKey } from '../../contract/corrections';
import type { CorrectionEffect } from '../../contract/results';
import { subtractMarks } from '../marks';
import { getEffectiveKey, getMarks, markQuestion } from '../scoring';
import type { AnalysedQuestion } from './questions';

export type KeyCorrection = Pick<Correction, 'id' | 'questionId' | 'reason' | keyof EffectiveKey>;

/** `testCorrections` are those of the whole test, oldest first. */
export function listCorrectionEffects(
  question: AnalysedQuestion,
  testCorrections: readonly KeyCorrection[],
  marking: Marking,
): CorrectionEffect[] {
  const corrections = testCorrections.filter(({ questionId }) => questionId === question.id);
  const getMarksWith = (key: EffectiveKey): number =>
    getMarks(markQuestion(question.answer?.value ?? null, key), marking);
  return corrections.map(({ id, reason, accepted, dropped }, correctionIndex) => {
    const previousKey = getEffectiveKey(question.frozenKey, corrections.slice(0, correctionIndex));
    const key = { accepted, dropped };
    return {
      correctionId: id,
      questionId: question.id,
      index: question.index,
      previousKey,
      key,
      reason,
      marksChange: subtractMarks(getMarksWith(key), getMarksWith(previousKey)),
    };
  });
}
