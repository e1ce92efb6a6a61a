import { differenceInDays, differenceInHours, differenceInMinutes } from 'date-fns';

import { i18n } from '@/locales/i18n';

export function formatWaitingTime(since: string, now = new Date()): string {
  const dayCount = differenceInDays(now, since);
  const hourCount = differenceInHours(now, since);
  const minuteCount = differenceInMinutes(now, since);
  if (dayCount > 0) return i18n.t('moderation:waiting.days', { count: dayCount });
  if (hourCount > 0) return i18n.t('moderation:waiting.hours', { count: hourCount });
  if (minuteCount > 0) return i18n.t('moderation:waiting.minutes', { count: minuteCount });
  return i18n.t('moderation:waiting.justNow');
}
