import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Price } from '@/components/ui/Price';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';

type TotalsCardProps = {
  title: string;
  amountFen: number;
  caption: string;
  /** Labelled amounts below the main one. */
  parts?: { label: string; amountFen: number }[];
};

export function TotalsCard({ title, amountFen, caption, parts = [] }: TotalsCardProps) {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="secondary" color="textMuted">
          {title}
        </Text>
        <Price fen={amountFen} size="large" />
        <Text variant="secondary">{caption}</Text>
      </View>
      {parts.length > 0 && (
        <>
          <Divider />
          <View style={styles.parts}>
            {parts.map((part) => (
              <View key={part.label} accessible style={styles.part}>
                <Text variant="caption" color="textMuted">
                  {part.label}
                </Text>
                <Price fen={part.amountFen} color="text" />
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

export function TotalsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={112} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

type CashTotalsProps = { title: string; totals: Schemas['CashTotal'][] };

export function CashTotals({ title, totals }: CashTotalsProps) {
  const { t } = useTranslation('consoles');
  if (totals.length === 0) return null;
  return (
    <>
      <SectionHeader size="small" title={title} />
      <ListSection>
        {totals.map(({ name, orderCount, amountFen }, index) => (
          <ListRow
            key={index}
            icon="cash-outline"
            testID="cash-total"
            title={name || t('order.deletedUser')}
            subtitle={t('today.orderCount', { count: orderCount })}
            trailing={<Price fen={amountFen} color="text" />}
          />
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  parts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  part: { width: '50%' },
});
