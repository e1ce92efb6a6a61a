import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the navigator after a render error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('app');
  return (
    <Screen scroll>
      <EmptyState
        icon="construct"
        hue="amber"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
