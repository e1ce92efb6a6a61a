import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/theme';

import { cardStyles } from './cardStyles';

export function CardSkeletons() {
  return (
    <SkeletonGroup style={styles.stack}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.stack}>
          <Skeleton width={72} height={22} />
          <Skeleton width="70%" height={20} />
          <Skeleton height={14} />
          <Skeleton width="45%" height={14} />
          <View style={cardStyles.actions}>
            <Skeleton
              height={MIN_TOUCH_SIZE}
              borderRadius={radius.card}
              style={cardStyles.action}
            />
            <Skeleton
              height={MIN_TOUCH_SIZE}
              borderRadius={radius.card}
              style={cardStyles.action}
            />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
