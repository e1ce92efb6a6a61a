import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { INTRO_ICON_SIZE, PageIntro } from '@/components/ui/PageIntro';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useLanguage';
import { useReturnHome } from '@/hooks/useReturnHome';
import { useTermsAcceptance } from '@/hooks/useTermsAcceptance';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { useAcceptTerms } from '@/lib/api/terms';

import { formatEffectiveDate } from './formatEffectiveDate';
import { LegalDocuments } from './LegalDocuments';
import { useBackToHome } from './useBackToHome';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export function TermsGateScreen() {
  const { t } = useTranslation(['account', 'common']);
  const language = useLanguage();
  const { terms, acceptedVersion } = useTermsAcceptance();
  const { mutate: acceptTerms, isPending, error } = useAcceptTerms();
  const returnHome = useReturnHome();
  // The buttons appear where the tab bar was.
  const isGuarding = useDoubleTapGuard();
  useBackToHome();

  const wasStale = hasErrorCode(error, 'terms_version_stale');
  const isUpdate = acceptedVersion !== undefined || wasStale;
  const errorMessage = getFailureMessage();
  useAnnouncement(errorMessage);

  function getFailureMessage(): string | undefined {
    if (!error) return undefined;
    return wasStale ? t('gate.stale') : t('gate.saveFailed', { reason: getErrorMessage(error) });
  }

  const footer = (
    <>
      {error && (
        <Text role="alert" variant="secondary" color="danger" maxFontSizeMultiplier={1.3}>
          {errorMessage}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('gate.decline')}
          disabled={isPending || isGuarding}
          onPress={returnHome}
          style={styles.decline}
        />
        <Button
          label={error && !wasStale ? t('common:actions.retry') : t('gate.agree')}
          disabled={isGuarding}
          loading={isPending}
          onPress={() => acceptTerms(terms.version)}
          style={styles.agree}
        />
      </View>
    </>
  );

  return (
    // The key scrolls a newly arrived version back to its start.
    <Screen key={terms.version} scroll footer={footer}>
      <PageIntro
        icon={<IconTile icon="shield-checkmark" size={INTRO_ICON_SIZE} />}
        title={t(isUpdate ? 'gate.updatedTitle' : 'gate.title')}
        message={t('gate.message')}
      />
      {isUpdate && (
        <Notice
          tone="accent"
          title={t('gate.changes', { date: formatEffectiveDate(terms) })}
          message={terms.translations[language].changeSummary}
        />
      )}
      <LegalDocuments terms={terms} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // At large font sizes the buttons wrap onto two rows instead of clipping.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  decline: { flexGrow: 1 },
  agree: { flexGrow: 5 },
});
