import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/theme';

import { ImageViewer } from './ImageViewer';
import { RemoteImage } from './RemoteImage';

type ImageGalleryProps = { urls: readonly string[]; height?: number };

/** A screen-wide pager of images. Pressing one opens the zoomable viewer. */
export function ImageGallery({ urls, height = 320 }: ImageGalleryProps) {
  const { t } = useTranslation('media');
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  // The list has cached this thumbnail, so it shows at once on a slow network and offline.
  const coverThumbnail = <RemoteImage url={urls[0]} style={StyleSheet.absoluteFill} />;

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={urls}
        keyExtractor={(url) => url}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={t('photo', { position: index + 1, total: urls.length })}
            onPress={() => setViewerIndex(index)}
          >
            <RemoteImage
              url={item}
              size="full"
              loadingView={index === 0 ? coverThumbnail : undefined}
              fallback={index === 0 ? coverThumbnail : undefined}
              style={{ width, height }}
            />
          </Pressable>
        )}
      />
      {urls.length > 1 && (
        <Tag tone="overlay" label={`${pageIndex + 1} / ${urls.length}`} style={styles.position} />
      )}
      {viewerIndex !== null && (
        <ImageViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
