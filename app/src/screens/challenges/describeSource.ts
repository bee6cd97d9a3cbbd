import type { ChallengedQuestion } from '@ankpath/core/contract/challenges';
import type { TFunction } from 'i18next';

/** `All-India Mock 5 · Question 12`, or `Practice question`. */
export function describeSource({ test }: ChallengedQuestion, t: TFunction): string {
  return test
    ? t('challenges.testQuestion', { title: test.title, number: test.questionNumber })
    : t('challenges.practiceQuestion');
}
