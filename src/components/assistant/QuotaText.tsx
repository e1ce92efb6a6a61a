import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { AssistantStatus } from '@/lib/api/assistant';
import { formatClockTime } from '@/lib/time';

type QuotaTextProps = { status: AssistantStatus; remainingCount?: number };

/** What remains of a daily quota (by default, the requests) and when it resets. */
export function QuotaText({ status, remainingCount = status.remainingRequests }: QuotaTextProps) {
  const { t } = useTranslation('assistant');
  return (
    <Text variant="caption" color={remainingCount > 0 ? 'textMuted' : 'warning'} align="center">
      {t(remainingCount > 0 ? 'quota.remaining' : 'quota.used', {
        remainingCount,
        limit: status.dailyLimit,
        time: formatClockTime(status.resetsAt),
      })}
    </Text>
  );
}
