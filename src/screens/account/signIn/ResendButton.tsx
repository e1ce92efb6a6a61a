import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ResendButtonProps {
  remainingSeconds: number;
  isSending: boolean;
  onPress: () => void;
}

/** Shows the countdown, and the button once it has ended. */
export function ResendButton({ remainingSeconds, isSending, onPress }: ResendButtonProps) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="textMuted" style={styles.question}>
        {t('code.notReceived')}
      </Text>
      {remainingSeconds > 0 ? (
        <Text variant="secondary" color="textMuted" weight="semibold">
          {t('code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="tinted"
          size="small"
          label={t('code.resend')}
          disabled={!isOnline}
          loading={isSending}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
  },
  question: { flex: 1 },
});
