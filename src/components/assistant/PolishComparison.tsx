import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errors';

type PolishComparisonProps = { original: string; polished?: string; error: Error | null };

/** The original text above its rewrite, which is loading while `polished` and `error` are absent. */
export function PolishComparison({ original, polished, error }: PolishComparisonProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  useAnnouncement(error ? getErrorMessage(error) : polished);
  return (
    <>
      <Card style={styles.card}>
        <Tag label={t('polish.original')} />
        <Text color="textMuted">{original}</Text>
      </Card>
      {error ? (
        <Notice tone="danger" message={getErrorMessage(error)} />
      ) : (
        <Card style={[styles.card, styles.rewrite]}>
          <Tag tone="accent" icon="sparkles" label={t('generatedLabel')} />
          {polished === undefined ? (
            <SkeletonGroup style={styles.skeleton}>
              <Skeleton />
              <Skeleton width="64%" />
            </SkeletonGroup>
          ) : (
            <Text selectable>{polished}</Text>
          )}
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  rewrite: { borderWidth: 1, borderColor: colors.accent },
  skeleton: { paddingVertical: spacing.xs },
}));
