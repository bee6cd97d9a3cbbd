import type { TestSummary } from '@ankpath/core/contract/tests';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMarkingScheme } from '../../utils/formatNumber';
import { formatMinutes, formatWindow } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { IconText } from '../IconText';

/** Two lines: a test's window, then its duration, length and marking. */
export function TestSchedule({ test }: { test: TestSummary }): ReactElement {
  const { t } = useTranslation();
  const facts = [
    formatMinutes(test.durationMin),
    t('tests.questionCount', { count: test.questionCount }),
    formatMarkingScheme(test.correctMarks, test.wrongMarks),
  ];
  return (
    <>
      <IconText icon={Calendar}>{formatWindow(test.startAt, test.endAt)}</IconText>
      <IconText icon={Clock}>{joinDetails(...facts)}</IconText>
    </>
  );
}
