import { format, parseISO } from 'date-fns';

import type { Schemas } from '@/lib/api/client';
import { i18n } from '@/locales/i18n';

/** Always includes the year. `parseISO` reads a date without a time in the device's zone. */
export function formatEffectiveDate({ effectiveDate }: Schemas['Terms']): string {
  return format(parseISO(effectiveDate), i18n.t('common:time.dateWithYearPattern'));
}
