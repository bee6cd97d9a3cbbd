import type { CalendarDate } from '../contract/common';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Kolkata has no daylight saving, so a fixed offset is exact and needs no zone database. */
export const INDIA_UTC_OFFSET_MINUTES = 330;

export function toIndiaDate(time: Date): CalendarDate {
  return new Date(time.getTime() + INDIA_UTC_OFFSET_MINUTES * MINUTE_MS).toISOString().slice(0, 10);
}

export function getIndiaDayStart(date: CalendarDate): Date {
  return new Date(Date.parse(date) - INDIA_UTC_OFFSET_MINUTES * MINUTE_MS);
}

/** The start of the day in India that is `dayOffset` days after the day of `time`. */
export function getRelativeDayStart(time: Date, dayOffset: number): Date {
  const utcOffsetMs = INDIA_UTC_OFFSET_MINUTES * MINUTE_MS;
  const dayIndex = Math.floor((time.getTime() + utcOffsetMs) / DAY_MS);
  return new Date((dayIndex + dayOffset) * DAY_MS - utcOffsetMs);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The `dayCount` days that end with `lastDate`, ascending. */
export function listLastDates(lastDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}

/** Whether `text` is `YYYY-MM-DD` and names a day that exists. */
export function isCalendarDate(text: string): boolean {
  return !Number.isNaN(Date.parse(text)) && /^\d{4}-/.test(text) && addDays(text, 0) === text;
}
