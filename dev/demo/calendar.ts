import type { CalendarDate } from '@ankpath/core/contract/common';
import type { TestInput } from '@ankpath/core/contract/tests';
import { getIndiaDayStart, HOUR_MS } from '@ankpath/core/rules/time';

export function getIndiaTime(date: CalendarDate, hour: number): string {
  return new Date(getIndiaDayStart(date).getTime() + hour * HOUR_MS).toISOString();
}

/** From 9 am on `startDate` to 6 pm on `endDate`, in India. */
export function getDaytimeWindow(
  startDate: CalendarDate,
  endDate: CalendarDate = startDate,
): Pick<TestInput, 'startAt' | 'endAt'> {
  return { startAt: getIndiaTime(startDate, 9), endAt: getIndiaTime(endDate, 18) };
}
