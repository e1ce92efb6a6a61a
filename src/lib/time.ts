import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  format,
  isSameYear,
} from 'date-fns';

import { i18n } from '@/locales/i18n';

const DAYS_SHOWN_AS_RELATIVE = 7;

/** Formats an age such as "8 min ago" or "Yesterday", and a date after a week. Future times read "Just now". */
export function formatRelativeTime(time: string | Date, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, time);
  const dayCount = differenceInCalendarDays(now, time);
  if (minuteCount < 1) return i18n.t('common:time.justNow');
  if (minuteCount < 60) return i18n.t('common:time.minutesAgo', { count: minuteCount });
  if (dayCount === 0)
    return i18n.t('common:time.hoursAgo', { count: differenceInHours(now, time) });
  if (dayCount === 1) return i18n.t('common:time.yesterday');
  if (dayCount < DAYS_SHOWN_AS_RELATIVE) return i18n.t('common:time.daysAgo', { count: dayCount });
  return formatDate(time, now);
}

/** Formats a calendar date, with the year only when it differs from the current one. */
export function formatDate(time: string | Date, now = new Date()): string {
  return format(
    time,
    i18n.t(isSameYear(time, now) ? 'common:time.datePattern' : 'common:time.dateWithYearPattern'),
  );
}

export function formatClockTime(time: string | Date): string {
  return format(time, 'HH:mm');
}

export function formatDateTime(time: string | Date, now = new Date()): string {
  return `${formatDate(time, now)} ${formatClockTime(time)}`;
}
