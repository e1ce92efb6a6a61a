import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';

import { ImageViewer } from './ImageViewer';
import { RemoteImage } from './RemoteImage';
import { TileGrid } from './TileGrid';

function getColumnCount(imageCount: number): number {
  return imageCount === 4 ? 2 : Math.min(imageCount, 3);
}

type ImageGridProps = {
  urls: readonly string[];
  /** By default it depends on the number of images. */
  columnCount?: number;
};

/** Thumbnails that open the zoomable viewer. Renders nothing without images. */
export function ImageGrid({ urls, columnCount = getColumnCount(urls.length) }: ImageGridProps) {
  const { t } = useTranslation('media');
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;

  const aspectRatio = columnCount < 3 ? 4 / 3 : 1;
  return (
    <>
      <TileGrid columnCount={columnCount}>
        {urls.map((url, index) => (
          <Touchable
            key={index}
            aria-label={t('photo', { position: index + 1, total: urls.length })}
            onPress={() => setViewerIndex(index)}
          >
            <RemoteImage
              url={url}
              size={columnCount === 1 ? 'full' : 'thumbnail'}
              style={[styles.image, { aspectRatio }]}
            />
          </Touchable>
        ))}
      </TileGrid>
      {viewerIndex !== null && (
        <ImageViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', borderRadius: radius.tag } });
