import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';

import type { VoiceInput } from '@/components/assistant/useVoiceInput';
import { Text } from '@/components/ui/Text';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const CANCEL_DISTANCE = 60;

type HoldToTalkButtonProps = {
  voice: VoiceInput;
  disabled: boolean;
  isCancelling: boolean;
  onCancellingChange: (isCancelling: boolean) => void;
};

/** Records while held; sliding up cancels. With a screen reader, one activation starts and the next sends. */
export function HoldToTalkButton({
  voice,
  disabled,
  isCancelling,
  onCancellingChange,
}: HoldToTalkButtonProps) {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const styles = useStyles();
  const isRecording = voice.progress !== null;
  const isEnabled = !disabled && !voice.isTranscribing;

  const gesture = Gesture.Pan()
    .withTestId('hold-to-talk')
    .enabled(isEnabled)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(voice.startRecording)
    .onUpdate(({ translationY }) => onCancellingChange(translationY < -CANCEL_DISTANCE))
    .onFinalize(({ translationY, state }) => {
      onCancellingChange(false);
      if (translationY < -CANCEL_DISTANCE || state === State.CANCELLED) voice.cancelRecording();
      else voice.finishRecording();
    });

  function toggleRecording(): void {
    if (isRecording) voice.finishRecording();
    else if (isEnabled) voice.startRecording();
  }

  function getLabel(): string {
    if (voice.isTranscribing) return t('voice.transcribing');
    if (isCancelling) return t('voice.releaseToCancel');
    return isRecording ? t('voice.releaseToSend') : t('voice.holdToTalk');
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={getLabel()}
        aria-disabled={!isEnabled}
        accessibilityHint={t('voice.screenReaderHint')}
        accessibilityActions={[{ name: 'activate', label: getLabel() }]}
        // TalkBack's double tap arrives as the action, and VoiceOver's as the tap.
        onAccessibilityAction={toggleRecording}
        onAccessibilityTap={toggleRecording}
        style={[
          styles.button,
          isRecording && (isCancelling ? styles.cancelling : styles.recording),
          disabled && styles.disabled,
        ]}
      >
        {voice.isTranscribing && <ActivityIndicator size="small" color={colors.accent} />}
        <Text weight="semibold" color={isRecording ? 'onFill' : 'accent'}>
          {getLabel()}
        </Text>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.card,
    backgroundColor: colors.accentSoft,
  },
  recording: { backgroundColor: colors.accentFill },
  cancelling: { backgroundColor: colors.dangerFill },
  disabled: { opacity: DISABLED_OPACITY },
}));
