import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Order } from '@/lib/api/orders';
import { formatClockTime } from '@/lib/time';

import { listTimelineSteps } from './timelineSteps';

const MARKER_SIZE = 22;

const STEP_STYLES = {
  done: { icon: 'checkmark-circle', iconColor: 'success', textColor: 'text' },
  current: { icon: 'radio-button-on', iconColor: 'accent', textColor: 'accent' },
  upcoming: { icon: 'ellipse-outline', iconColor: 'textMuted', textColor: 'textMuted' },
  cancelled: { icon: 'close-circle', iconColor: 'textMuted', textColor: 'text' },
} as const;

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation('food');
  const styles = useStyles();
  const steps = listTimelineSteps(order);
  const completedKey = order.mode === 'delivery' ? 'delivered' : 'pickedUp';
  return (
    <Card>
      {steps.map(({ status, time, state }, index) => {
        const { icon, iconColor, textColor } = STEP_STYLES[state];
        const label = t(`timeline.${status === 'completed' ? completedKey : status}`);
        return (
          <View key={status}>
            {index > 0 && (
              <View style={[styles.connector, state !== 'upcoming' && styles.reached]} />
            )}
            <View
              accessible
              aria-label={time ? undefined : t('timeline.upcoming', { step: label })}
              style={styles.step}
            >
              <Icon name={icon} size={MARKER_SIZE} color={iconColor} />
              <Text
                color={textColor}
                weight={state === 'current' ? 'bold' : 'regular'}
                style={styles.label}
              >
                {label}
              </Text>
              {time ? (
                <Text numeric variant="caption" color="textMuted">
                  {formatClockTime(time)}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  connector: {
    width: 2,
    height: spacing.md,
    marginLeft: MARKER_SIZE / 2 - 1,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.success },
}));
