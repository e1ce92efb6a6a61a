import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { LEGAL_DOCUMENT_NAMES } from '../terms/LegalDocuments';

interface PrivacyConsentProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function PrivacyConsent({ checked, onChange, error }: PrivacyConsentProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  useAnnouncement(error);
  return (
    <View>
      <Checkbox checked={checked} onChange={onChange} label={t('signIn.consent')}>
        <Text variant="secondary" style={styles.label}>
          {t('signIn.consent')}
        </Text>
      </Checkbox>
      <View style={styles.details}>
        {error ? (
          <Text role="alert" variant="secondary" color="danger">
            {error}
          </Text>
        ) : null}
        <View style={styles.links}>
          {LEGAL_DOCUMENT_NAMES.map((document) => (
            <Touchable
              key={document}
              role="link"
              onPress={() => navigation.navigate('LegalTexts', { document })}
              style={styles.link}
            >
              <Text variant="secondary" weight="semibold" color="accent">
                {t(`legal.${document}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  details: { paddingLeft: spacing.xl + spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
