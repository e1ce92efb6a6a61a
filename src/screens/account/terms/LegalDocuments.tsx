import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { Schemas } from '@/lib/api/client';

import { formatEffectiveDate } from './formatEffectiveDate';

export const LEGAL_DOCUMENT_NAMES = ['agreement', 'privacyPolicy'] as const;

export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

interface LegalDocumentsProps {
  terms: Schemas['Terms'];
  initialDocument?: LegalDocumentName;
}

/** The user agreement and the privacy policy, one at a time. The parent scrolls. */
export function LegalDocuments({ terms, initialDocument }: LegalDocumentsProps) {
  const { t } = useTranslation('account');
  const [name, setName] = useState<LegalDocumentName>(
    // A deep link can carry any value.
    initialDocument === 'privacyPolicy' ? 'privacyPolicy' : 'agreement',
  );
  const { sections } = terms.translations[useLanguage()][name];

  return (
    <>
      <SegmentedControl
        options={LEGAL_DOCUMENT_NAMES.map((value) => ({ value, label: t(`legal.${value}`) }))}
        value={name}
        onChange={setName}
      />
      <Card style={styles.document}>
        <Text variant="caption" color="textMuted">
          {t('legal.effectiveDate', { date: formatEffectiveDate(terms) })}
        </Text>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="cardTitle">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="secondary" color="textMuted" style={styles.paragraph}>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  document: { gap: spacing.md },
  section: { gap: 6 },
  paragraph: { lineHeight: 23 },
});
