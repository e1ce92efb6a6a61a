import { isToday } from 'date-fns';

import { Text } from '@/components/ui/Text';
import { formatClockTime, formatDateTime } from '@/lib/time';

export function OrderTime({ time }: { time: string }) {
  return (
    <Text variant="secondary" color="textMuted">
      {isToday(time) ? formatClockTime(time) : formatDateTime(time)}
    </Text>
  );
}
