import { StyleSheet } from 'react-native';

import { RemoteImage } from '@/components/media/RemoteImage';
import { IconTile } from '@/components/ui/IconTile';
import { DISABLED_OPACITY, radius } from '@/constants/theme';

type DishImageProps = { url: string | undefined; size: number; isSoldOut?: boolean };

export function DishImage({ url, size, isSoldOut = false }: DishImageProps) {
  return (
    <RemoteImage
      url={url}
      fallback={<IconTile icon="restaurant" hue="amber" size={size} style={styles.fallback} />}
      style={[styles.frame, { width: size, height: size }, isSoldOut && styles.soldOut]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card },
  fallback: { borderRadius: 0 },
  soldOut: { opacity: DISABLED_OPACITY },
});
