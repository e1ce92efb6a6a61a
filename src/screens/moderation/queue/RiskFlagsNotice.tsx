import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Schemas } from '@/lib/api/client';

export function RiskFlagsNotice({ flags }: { flags: Schemas['RiskFlags'] }) {
  const { t } = useTranslation('moderation', { keyPrefix: 'queue.flags' });
  const passages = flags.keywordMatches
    .map((passage) => t('quote', { passage }))
    .join(t('quoteSeparator'));
  const warnings = [
    passages && t('keyword', { passages }),
    flags.hasDuplicateText && t('duplicate'),
    flags.hasSharedPhone && t('sharedPhone'),
  ].filter(Boolean);
  return warnings.length > 0 ? <Notice message={warnings.join(t('separator'))} /> : null;
}
