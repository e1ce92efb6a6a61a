import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/hooks/useTheme';
import { useSession } from '@/state/session';

import { createImageSource, type ImageSize } from './imageSource';
import { useImageStatus } from './useImageStatus';

type RemoteImageProps = {
  /** A media path, or the URI of a local file. */
  url: string | null | undefined;
  size?: ImageSize;
  contentFit?: 'cover' | 'contain';
  /** Fills the frame when the image is missing, has failed, is uncached offline or takes over 10 s. */
  fallback?: ReactNode;
  /** Replaces the skeleton while the image loads. */
  loadingView?: ReactNode;
  /** Without a label the image is decorative. */
  label?: string;
  /** Replaces `label` while the fallback shows. */
  fallbackLabel?: string;
  /** Must give the frame a size, which is the same in every state. */
  style: StyleProp<ViewStyle>;
  testID?: string;
};

/** The app's only image view. A store's image must go through StoreImage. */
export function RemoteImage({
  url,
  size = 'thumbnail',
  contentFit = 'cover',
  fallback,
  loadingView,
  label,
  fallbackLabel = label,
  style,
  testID,
}: RemoteImageProps) {
  const styles = useStyles();
  const token = useSession((session) => session.token);
  // A new source object would restart the request.
  const source = useMemo(() => createImageSource(url, size, token), [url, size, token]);
  const { status, onLoad, onError } = useImageStatus(source?.uri);
  const showsFallback = status === 'delayed' || status === 'unavailable';
  const accessibilityLabel = showsFallback ? fallbackLabel : label;

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : 'img'}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.frame, style]}
    >
      {status === 'loading' &&
        (loadingView ?? <View testID="image-skeleton" style={styles.blank} />)}
      {showsFallback &&
        (fallback ?? (
          <View style={styles.blank}>
            <Icon name="image-outline" size={26} color="textMuted" />
          </View>
        ))}
      {status !== 'unavailable' && (
        <Image
          testID="image-view"
          accessibilityLabel=""
          source={source}
          recyclingKey={source?.uri}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
