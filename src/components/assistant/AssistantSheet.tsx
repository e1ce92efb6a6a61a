import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/overlay/Sheet';
import { QueryView } from '@/components/query/QueryView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAssistantStatus, type AssistantStatus } from '@/lib/api/assistant';

import { ConsentButtons } from './ConsentButtons';
import { Disclosure } from './Disclosure';

type AssistantSheetProps = {
  visible: boolean;
  onClose: () => void;
  onConsent?: () => void;
  title: string;
  footer?: ReactNode;
  children: (status: AssistantStatus) => ReactNode;
};

/** A sheet that shows the disclosure in place of its content until the user has consented. */
export function AssistantSheet({
  visible,
  onClose,
  onConsent,
  title,
  footer,
  children,
}: AssistantSheetProps) {
  const { t } = useTranslation('assistant');
  const statusQuery = useAssistantStatus();
  const needsConsent = statusQuery.data?.hasConsent === false;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={needsConsent ? t('disclosure.title') : title}
      footer={needsConsent ? <ConsentButtons onDecline={onClose} onAccepted={onConsent} /> : footer}
    >
      <QueryView query={statusQuery} skeleton={<SkeletonRows count={2} imageSize={0} />}>
        {(status) =>
          status.hasConsent ? (
            children(status)
          ) : (
            <>
              <Text color="textMuted">
                {t('disclosure.introduction', { providerName: status.providerName })}
              </Text>
              <Disclosure />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
