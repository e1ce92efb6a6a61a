import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelMeter } from '@/components/assistant/LevelMeter';
import type { RecordingProgress } from '@/components/assistant/recordingSession';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type RecordingPanelProps = { progress: RecordingProgress; isCancelling: boolean };

export function RecordingPanel({ progress, isCancelling }: RecordingPanelProps) {
  const { t } = useTranslation('assistant');
  const color = isCancelling ? 'danger' : 'textMuted';
  return (
    <View style={styles.panel}>
      <LevelMeter progress={progress} color={isCancelling ? 'danger' : 'accent'} />
      <View style={styles.hint}>
        <Icon name={isCancelling ? 'trash-outline' : 'chevron-up'} size={16} color={color} />
        <Text variant="secondary" color={color}>
          {isCancelling ? t('voice.willDiscard') : t('voice.slideToCancel')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
