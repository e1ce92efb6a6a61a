import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useGrantAiConsent } from '@/lib/api/assistant';
import { getErrorMessage } from '@/lib/api/errors';

import { ChoiceButtons } from './ChoiceButtons';

type ConsentButtonsProps = { onDecline: () => void; onAccepted?: () => void };

export function ConsentButtons({ onDecline, onAccepted }: ConsentButtonsProps) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const consent = useGrantAiConsent();

  function acceptDisclosure(): void {
    // A `mutate` callback would be dropped, because consent unmounts this component.
    // A failure is rendered from `consent.error`.
    consent.mutateAsync().then(onAccepted, () => undefined);
  }

  return (
    <>
      {consent.error && <Notice tone="danger" message={getErrorMessage(consent.error)} />}
      <ChoiceButtons
        secondary={{ label: t('disclosure.decline'), onPress: onDecline }}
        primary={{
          label: t('disclosure.accept'),
          onPress: acceptDisclosure,
          loading: consent.isPending,
          disabled: !isOnline,
        }}
      />
    </>
  );
}
