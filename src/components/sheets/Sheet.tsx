import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import {
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
} from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToast } from "@components/feedback/ToastProvider";
import { TITLE_BAR_HEIGHT } from "@components/navigation/TitleBar";
import { AppText } from "@components/typography/AppText";
import { NameText } from "@components/typography/NameText";
import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

import { useHideScreensBehindSheet } from "./SheetProvider";

/** Clears the status bar under the Offline banner, where a screen's top inset is 0. */
const MIN_TOP_INSET = 72;
const ANIMATION_CONFIG = { duration: 220 };
const FULL_HEIGHT_SNAP_POINTS = ["100%"];

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  /** A muted line under the title. */
  message?: string;
  /** Called on a swipe down, a backdrop tap or Android back. It must make `isOpen` false. */
  onClose: () => void;
  /** Keeps the height fixed, for content that changes size, such as search results. */
  isFullHeight?: boolean;
}>;

/** A modal bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

/** Presents on mount and dismisses on unmount; the portal keeps the last content while it slides out. */
function OpenSheet(props: Omit<SheetProps, "isOpen">) {
  const { title, message, onClose, isFullHeight = false, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const screenNavigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useHideScreensBehindSheet();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  // An earlier toast would cover the title.
  useEffect(() => showToast(null), [showToast]);

  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // A deep link or a toast can open another screen, which the sheet must not cover.
  useEffect(() => screenNavigation?.addListener("blur", () => closeSheet()), [screenNavigation]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={Math.max(insets.top + TITLE_BAR_HEIGHT, MIN_TOP_INSET)}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => {
        if (isMountedRef.current) onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          // Swallows a second tap on the content of a sheet that is sliding out.
          onStartShouldSetResponderCapture={() => !isMountedRef.current}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.heading}>
            <NameText variant="heading" role="heading">
              {title}
            </NameText>
            {message !== undefined && (
              <AppText variant="small" color="muted">
                {message}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
      accessibilityHint="Returns to the screen"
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
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  heading: { gap: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
