import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { RemoteImage } from '@/components/media/RemoteImage';
import { StoreImage } from '@/components/store/StoreImage';
import { CATEGORIES, type ListingCategory } from '@/constants/categories';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ListingCoverProps = {
  category: ListingCategory;
  title: string;
  url: string | undefined;
  /** The height in points, and the width unless `wide` is set. */
  size: number;
  wide?: boolean;
};

/** A listing's first image. Without one it shows the store placeholder or the category's icon. */
export function ListingCover({ category, title, url, size, wide = false }: ListingCoverProps) {
  const { hues } = useTheme();
  const { icon, hue, isIndustry } = CATEGORIES[category];
  if (isIndustry) return <StoreImage url={url} name={title} size={size} wide={wide} />;

  const { foreground, background } = hues[hue];
  return (
    <RemoteImage
      url={url}
      style={
        wide
          ? { width: '100%', height: size }
          : { width: size, height: size, borderRadius: radius.card }
      }
      fallback={
        <View aria-hidden style={[styles.placeholder, { backgroundColor: background }]}>
          <Ionicons name={icon} size={Math.round(size * (wide ? 0.36 : 0.44))} color={foreground} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
