import type { ChallengedQuestion } from '@ankpath/core/contract/challenges';
import type { TFunction } from 'i18next';
import { formatQuestionLabel } from '../../utils/formatResults';

/** `All-India Mock 5 · Physics Q12`, or `Practice question`. */
export function describeSource({ test }: ChallengedQuestion, t: TFunction): string {
  return test
    ? `${test.title} · ${formatQuestionLabel(test.sections, test.questionIndex)}`
    : t('challenges.practiceQuestion');
}
