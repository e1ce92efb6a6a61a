import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RemoteImage } from '@/components/media/RemoteImage';
import { IconTile } from '@/components/ui/IconTile';

type ProductCoverProps = {
  url: string | undefined;
  /** The side of the square that the placeholder's icon is sized for. */
  size: number;
  style: StyleProp<ViewStyle>;
};

/** A product's first image, or a garment icon when it has none. */
export function ProductCover({ url, size, style }: ProductCoverProps) {
  return (
    <RemoteImage
      url={url}
      fallback={<IconTile icon="shirt" size={size} style={styles.placeholder} />}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { width: '100%', height: '100%', borderRadius: 0 },
});
