import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { ModalWindow } from '@/components/overlay/ModalWindow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { RemoteImage } from './RemoteImage';

const MAX_ZOOM_SCALE = 5;

type ImageViewerProps = { urls: readonly string[]; initialIndex: number; onClose: () => void };

/** A full-screen pager with pinch and double-tap zoom. It is open while it is mounted. */
export function ImageViewer({ urls, initialIndex, onClose }: ImageViewerProps) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  const renderImage = (url: string, index: number) => (
    <RemoteImage
      url={url}
      size="full"
      contentFit="contain"
      label={t('photo', { position: index + 1, total: urls.length })}
      loadingView={<ActivityIndicator aria-hidden color={colors.onFill} style={styles.centered} />}
      fallback={
        <View style={styles.centered}>
          <Icon name="image-outline" size={40} color="onFill" />
          <Text color="onFill">{t('unavailable')}</Text>
        </View>
      }
      style={{ width, height }}
    />
  );

  return (
    <ModalWindow transparent animationType="fade" onClose={onClose}>
      <GestureHandlerRootView testID="image-viewer" style={styles.viewer}>
        <StatusBar style="light" />
        <Gallery
          data={[...urls]}
          renderItem={renderImage}
          initialIndex={initialIndex}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setCurrentIndex}
          onTap={onClose}
        />
        <View style={[styles.toolbar, { top: insets.top + spacing.xs }]}>
          <IconButton icon="close" variant="overlay" label={t('closeViewer')} onPress={onClose} />
          <Text numeric color="onFill" align="center" style={styles.position}>
            {currentIndex + 1} / {urls.length}
          </Text>
        </View>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  toolbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  position: { flex: 1, marginRight: MIN_TOUCH_SIZE },
}));
