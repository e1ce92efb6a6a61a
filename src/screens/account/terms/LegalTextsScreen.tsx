import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useTerms } from '@/lib/api/terms';
import type { ScreenProps } from '@/navigation/types';

import { LegalDocuments } from './LegalDocuments';

export function LegalTextsScreen({ route }: ScreenProps<'LegalTexts'>) {
  const { t } = useTranslation('account');
  const { terms } = useTerms();
  return (
    <Screen title={t('legal.title')} scroll>
      <LegalDocuments terms={terms} initialDocument={route.params?.document} />
    </Screen>
  );
}
