import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, createThemedStyles, spacing } from '@/theme';

import { Row } from './Row';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  /** Pass false when the content brings its own list. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
}

// Leaves room for the error or hint below the focused field.
const KEYBOARD_CLEARANCE = 72;

export function Screen({ header, footer, scroll = true, onRefresh, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + contentInset }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <Row wrap style={styles.footerContent}>
            {footer}
          </Row>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    ...centeredColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  fixedContent: { ...centeredColumn, flex: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.panel,
  },
  footerContent: { ...centeredColumn, paddingHorizontal: spacing.lg },
}));
