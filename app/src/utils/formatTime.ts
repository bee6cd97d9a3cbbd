import type { CalendarDate } from '@ankpath/core/contract/common';
import {
  countDaysBetween,
  DAY_MS,
  HOUR_MS,
  INDIA_UTC_OFFSET_MINUTES,
  MINUTE_MS,
  SECOND_MS,
  toIndiaDate,
} from '@ankpath/core/rules/time';
import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/hi';
import utc from 'dayjs/plugin/utc';
import { i18n } from '../i18n';
import { serverClock } from '../services/serverClock';
import { preventLineBreaks } from './preventLineBreaks';

dayjs.extend(utc);

/** A timestamp, a calendar date or epoch milliseconds. */
type TimeInput = string | number | Date;

function toIndiaTime(time: TimeInput): Dayjs {
  return dayjs.utc(new Date(time)).add(INDIA_UTC_OFFSET_MINUTES, 'minute').locale(i18n.language);
}

function formatIndiaTime(time: TimeInput, pattern: string): string {
  return preventLineBreaks(toIndiaTime(time).format(pattern));
}

function countIndiaDays(from: TimeInput, to: TimeInput): number {
  return countDaysBetween(toIndiaDate(new Date(from)), toIndiaDate(new Date(to)));
}

/** The date in India by the server's clock. */
export function getToday(): CalendarDate {
  return toIndiaDate(new Date(serverClock.getTimeMs()));
}

/** `17 Jan 2027`. */
export function formatDate(time: TimeInput): string {
  return formatIndiaTime(time, 'D MMM YYYY');
}

/** `17 Jan`. */
export function formatShortDate(time: TimeInput): string {
  return formatIndiaTime(time, 'D MMM');
}

/** `9:00 am`. */
export function formatTime(time: TimeInput): string {
  return formatIndiaTime(time, 'h:mm a');
}

/** `Today`, `Sun 17 Jan`, or `17 Jan 2026` in another year. */
export function formatDay(time: TimeInput): string {
  const nowMs = serverClock.getTimeMs();
  switch (countIndiaDays(nowMs, time)) {
    case -1:
      return i18n.t('common.time.yesterday');
    case 0:
      return i18n.t('common.time.today');
    case 1:
      return i18n.t('common.time.tomorrow');
    default:
      return toIndiaTime(time).year() === toIndiaTime(nowMs).year()
        ? formatIndiaTime(time, 'ddd D MMM')
        : formatDate(time);
  }
}

/** `Today, 9:00 am`. */
export function formatDateTime(time: TimeInput): string {
  return `${formatDay(time)}, ${formatTime(time)}`;
}

/** `Today, 9:00 am – 6:00 pm`. The end's day is named only if it differs. */
export function formatWindow(startAt: TimeInput, endAt: TimeInput): string {
  const end = countIndiaDays(startAt, endAt) === 0 ? formatTime(endAt) : formatDateTime(endAt);
  return `${formatDateTime(startAt)} – ${end}`;
}

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** `180 min`. */
export function formatMinutes(minutes: number): string {
  return i18n.t('common.time.minutes', { minutes });
}

/** `45s`, `2m`, `2m 5s`, `1h 12m`, `3h`. */
export function formatDuration(totalSeconds: number): string {
  const parts = splitSeconds(Math.round(totalSeconds));
  if (parts.hours > 0) {
    return i18n.t(parts.minutes > 0 ? 'common.time.hoursMinutes' : 'common.time.wholeHours', parts);
  }
  if (parts.minutes > 0) {
    return i18n.t(
      parts.seconds > 0 ? 'common.time.minutesSeconds' : 'common.time.wholeMinutes',
      parts,
    );
  }
  return i18n.t('common.time.seconds', parts);
}

/** `0:09`, `1:42:07`, or `6d 22h 14m` from one day up. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= DAY_MS) {
    return i18n.t('common.time.daysHoursMinutes', {
      days: Math.floor(remainingMs / DAY_MS),
      hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
      minutes: Math.floor((remainingMs % HOUR_MS) / MINUTE_MS),
    });
  }
  const { hours, minutes, seconds } = splitSeconds(Math.max(0, Math.ceil(remainingMs / SECOND_MS)));
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}
