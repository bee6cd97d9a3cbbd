import type { CalendarDate } from '@ankpath/core/contract/common';
import { PAPER_PATTERNS, type PaperPattern } from '@ankpath/core/rules/patterns';
import { addDays } from '@ankpath/core/rules/time';
import { createSeries } from '@ankpath/server/series/editSeries';
import { isDemoLogin } from './answerModel';
import { getDaytimeWindow, getIndiaTime } from './calendar';
import type { DemoContext } from './demoContext';
import type { DemoPeople } from './people';
import { publishCollegeTest, publishNationalMock } from './publishTests';
import { simulatePractice } from './simulatePractice';
import { simulateTest } from './simulateTest';

const WEEK_COUNT = 4;
export const HISTORY_DAY_COUNT = 7 * WEEK_COUNT + 1;

const SERIES = [
  { examName: 'JEE Main', pattern: PAPER_PATTERNS.jeeMain },
  { examName: 'NEET', pattern: PAPER_PATTERNS.neet },
];

interface DemoSeries {
  id: string;
  examName: string;
  pattern: PaperPattern;
}

async function publishMock(
  context: DemoContext,
  { headOffice }: DemoPeople,
  series: DemoSeries,
  mockNumber: number,
  date: CalendarDate,
): Promise<string> {
  const test = await publishNationalMock(context, headOffice, series.pattern, {
    title: `${series.examName} All-India Mock ${mockNumber}`,
    seriesId: series.id,
    ...getDaytimeWindow(date),
  });
  return test.id;
}

async function simulateWeeklyTests(
  context: DemoContext,
  { batches }: DemoPeople,
  weekNumber: number,
  date: CalendarDate,
): Promise<void> {
  for (const batch of batches) {
    context.clock.setTime(getIndiaTime(date, 8));
    const test = await publishCollegeTest(context, batch.teacher, batch, {
      title: `Weekly Test ${weekNumber}`,
      questionsPerSubject: batch.stream === 'Foundation' ? 4 : 8,
      ...getDaytimeWindow(date),
    });
    await simulateTest(context, test.id, batch.students);
  }
}

async function simulateEvening(
  context: DemoContext,
  people: DemoPeople,
  date: CalendarDate,
): Promise<void> {
  context.clock.setTime(getIndiaTime(date, 19));
  const students = people.batches.flatMap(batch => batch.students).filter(isDemoLogin);
  await Promise.all(students.map(student => simulatePractice(context, student)));
}

/** Simulates the weeks before `today`, and schedules the next mock of each series. */
export async function simulateHistory(
  context: DemoContext,
  people: DemoPeople,
  today: CalendarDate,
): Promise<void> {
  const allSeries = await Promise.all(
    SERIES.map(async ({ examName, pattern }): Promise<DemoSeries> => {
      const name = `${examName} All-India Series`;
      const { id } = await createSeries(context, { name, stream: pattern.stream });
      return { id, examName, pattern };
    }),
  );

  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    const weekStart = addDays(today, 7 * (weekIndex - WEEK_COUNT));
    // The series begin in the second week.
    for (const series of weekIndex > 0 ? allSeries : []) {
      const testId = await publishMock(context, people, series, weekIndex, addDays(weekStart, 2));
      const batches = people.batches.filter(batch => batch.stream === series.pattern.stream);
      await simulateTest(
        context,
        testId,
        batches.flatMap(batch => batch.students),
      );
    }
    await simulateEvening(context, people, addDays(weekStart, 3));
    await simulateWeeklyTests(context, people, weekIndex + 1, addDays(weekStart, 5));
  }

  for (const series of allSeries) {
    await publishMock(context, people, series, WEEK_COUNT, addDays(today, 2));
  }
}
