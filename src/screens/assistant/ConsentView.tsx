import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConsentButtons } from '@/components/assistant/ConsentButtons';
import { Disclosure } from '@/components/assistant/Disclosure';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { INTRO_ICON_SIZE, PageIntro } from '@/components/ui/PageIntro';
import type { AssistantStatus } from '@/lib/api/assistant';

import { QuestionInput } from './QuestionInput';

/** The disclosure and, once it is declined, the chat with its input disabled. */
export function ConsentView({ status }: { status: AssistantStatus }) {
  const { t } = useTranslation('assistant');
  const [hasDeclined, setHasDeclined] = useState(false);

  if (hasDeclined) {
    return (
      <Screen
        title={t('title')}
        offlineMessage={t('offline')}
        footer={
          <View style={styles.inputRow}>
            <QuestionInput value="" disabledReason={t('chat.disabled.consent')} />
          </View>
        }
      >
        <EmptyState
          icon="lock-closed"
          title={t('declined.title')}
          message={t('declined.text')}
          action={{ label: t('declined.review'), onPress: () => setHasDeclined(false) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      title={t('title')}
      offlineMessage={t('offline')}
      footer={<ConsentButtons onDecline={() => setHasDeclined(true)} />}
    >
      <PageIntro
        icon={<IconTile icon="sparkles" size={INTRO_ICON_SIZE} />}
        title={t('disclosure.title')}
        message={t('disclosure.introduction', { providerName: status.providerName })}
      />
      <Disclosure />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row' },
});
