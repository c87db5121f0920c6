import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Row } from './Row';
import { Text } from './Text';

export const IsInSheetContext = createContext(false);

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** Pass false for a tall sheet whose content brings its own BottomSheetFlatList. */
  scroll?: boolean;
}

const ANIMATION = { duration: 200 };
const TALL_SNAP_POINTS = ['90%'];
// A browser scrolls the sheet's clipping container to reveal a focused control during the opening
// animation, which displaces the sheet for good. A detached sheet has no clipping container.
const WEB_PROPS = Platform.select({ web: { detached: true, enableOverDrag: false } });

export function Sheet({ isOpen, ...props }: SheetProps) {
  if (!isOpen) return null;
  return (
    <ModalLayer label={props.title} onRequestClose={() => props.onClose()}>
      <SheetContainer>
        <SheetPanel {...props} />
      </SheetContainer>
    </ModalLayer>
  );
}

/**
 * Android does not resize an edge-to-edge modal for the keyboard, and BottomSheet listens to the
 * keyboard events of the main window only. So the container ends above the keyboard there.
 */
function SheetContainer({ children }: PropsWithChildren) {
  const marginBottom = useKeyboardState(({ isVisible, height }) =>
    Platform.OS === 'android' && isVisible ? height : 0,
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, marginBottom }}>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </GestureHandlerRootView>
  );
}

function SheetPanel({
  onClose,
  title,
  footer,
  scroll = true,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];
  const content = (
    <>
      <Row style={styles.header}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
      </Row>
      {children}
      {footer && <Row wrap>{footer}</Row>}
    </>
  );
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableDynamicSizing={scroll}
      snapPoints={scroll ? undefined : TALL_SNAP_POINTS}
      enablePanDownToClose
      android_keyboardInputMode="adjustResize"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.lg}
      onClose={onClose}
      {...WEB_PROPS}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      {scroll ? (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={contentStyle}>{content}</View>
        </BottomSheetScrollView>
      ) : (
        <View style={[contentStyle, styles.fill]}>{content}</View>
      )}
    </BottomSheet>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  header: { marginRight: -spacing.md, marginBottom: -spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
}));
