import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from '@/components/query/PullToRefresh';
import { spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { BottomBar } from './BottomBar';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';
import { BackButton, ScreenHeader } from './ScreenHeader';

const HEADER_HEIGHT = 52;

type HeroScreenProps = {
  title: string;
  /** The height below the status bar. */
  heroHeight: number;
  /** Without a hero the screen has the standard header. */
  renderHero?: (height: number) => ReactNode;
  renderActions: (variant: 'plain' | 'overlay') => ReactNode;
  onRefresh: () => Promise<unknown>;
  footer: ReactNode;
  children: ReactNode;
};

/** A detail screen that starts with an image under the status bar. Its header turns solid once the image scrolls away. */
export function HeroScreen({
  title,
  heroHeight,
  renderHero,
  renderActions,
  onRefresh,
  footer,
  children,
}: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isPastHero, setIsPastHero] = useState(false);

  if (!renderHero) {
    return (
      <Screen title={title} headerRight={renderActions('plain')} footer={footer}>
        <ScrollView
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <View style={[styles.header, isPastHero && styles.solidHeader, { paddingTop: insets.top }]}>
        {isPastHero ? (
          <ScreenHeader title={title} right={renderActions('plain')} />
        ) : (
          <OverlayHeader actions={renderActions('overlay')} />
        )}
      </View>
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={onRefresh} progressViewOffset={insets.top} />}
        onScroll={({ nativeEvent }) =>
          setIsPastHero(nativeEvent.contentOffset.y > heroHeight - 2 * HEADER_HEIGHT)
        }
        scrollEventThrottle={32}
      >
        {renderHero(insets.top + heroHeight)}
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </View>
  );
}

function OverlayHeader({ actions }: { actions: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={[colors.backdrop, colors.transparent]}
        style={[styles.statusBarScrim, { height: insets.top * 1.6 }]}
      />
      <View style={styles.overlayButtons}>
        <BackButton variant="overlay" />
        {actions}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidHeader: {
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    pointerEvents: 'auto',
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overlayButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  banner: { paddingTop: spacing.md },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
}));
