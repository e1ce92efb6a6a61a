import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { MAX_RECORDING_MS, METER_BAR_COUNT, type RecordingProgress } from './recordingSession';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

type LevelMeterProps = { progress: RecordingProgress; color?: 'accent' | 'danger' };

/** The recent input levels as scrolling bars, above the elapsed time. */
export function LevelMeter({ progress, color = 'accent' }: LevelMeterProps) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const firstLevelIndex = progress.levels.length - METER_BAR_COUNT;
  return (
    <View accessible role="timer" aria-label={t('voice.recording')} style={styles.meter}>
      <View style={styles.bars}>
        {Array.from({ length: METER_BAR_COUNT }, (_, index) => {
          const level = progress.levels[firstLevelIndex + index] ?? 0;
          const height = Math.max(level * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
          return (
            <View key={index} style={[styles.bar, { height, backgroundColor: colors[color] }]} />
          );
        })}
      </View>
      <Text variant="secondary" color="textMuted" numeric>
        {formatDuration(progress.durationMs)} / {formatDuration(MAX_RECORDING_MS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: MAX_BAR_HEIGHT },
  bar: { width: 3, borderRadius: radius.full },
});
