import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ResendButtonProps {
  remainingSeconds: number;
  isSending: boolean;
  onPress: () => void;
}

export function ResendButton({ remainingSeconds, isSending, onPress }: ResendButtonProps) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      variant="secondary"
      label={isWaiting ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
      disabled={isWaiting || !isOnline}
      loading={isSending}
      onPress={onPress}
    />
  );
}
