import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { BottomBar } from './BottomBar';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, TabHeader } from './ScreenHeader';

export type ScreenProps = {
  children: ReactNode;
  /** Without `title` or `header` the screen has no header. */
  title?: string;
  /** A tab's root screen has a large title and no back button. */
  isTabRoot?: boolean;
  headerRight?: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  onBack?: () => void;
  /** Content of the fixed bottom action bar. */
  footer?: ReactNode;
  /** Puts `children` in a scroll view with the screen margin and a 12-point gap. */
  scroll?: boolean;
  /** Shrinks the screen so that `footer` stays above the keyboard. */
  avoidKeyboard?: boolean;
  /** Replaces the default text of the offline banner. */
  offlineMessage?: string;
  testID?: string;
};

export function Screen({
  children,
  title,
  isTabRoot = false,
  headerRight,
  header,
  onBack,
  footer,
  scroll = false,
  avoidKeyboard = false,
  offlineMessage,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = footer || isTabRoot ? 0 : insets.bottom;

  function renderHeader() {
    if (header || title === undefined) return header;
    if (isTabRoot) return <TabHeader title={title} right={headerRight} />;
    return <ScreenHeader title={title} right={headerRight} onBack={onBack} />;
  }

  const content = (
    <View testID={testID} style={[styles.screen, { paddingTop: insets.top }]}>
      {renderHeader()}
      <OfflineBanner message={offlineMessage} />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: bottomInset + 2 * spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </View>
  );
  if (!avoidKeyboard) return content;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {content}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
}));
