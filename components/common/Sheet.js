import { FlatList, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { ReactNativeModal } from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CardSegment from "./CardSegment";
import IconButton from "./IconButton";
import SheetScrollView from "./SheetScrollView";
import ThemedText from "./ThemedText";
import Tile from "./Tile";
import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import useSheetPresentation from "../../hooks/useSheetPresentation";
import useTranslation from "../../hooks/useTranslation";

// In a compact layout, a longer title takes the space of the emoji.
const MAX_SHORT_TITLE_LENGTH = 24;

/**
 * A bottom sheet, and the app's only use of react-native-modal. `onClose` reports that the user
 * dismissed it. `onHidden` fires once it has left the screen: present a system picker only then.
 * `rows`, each with an `id`, are drawn by `renderRow` as a virtualized card below `children`.
 * `initialFocusRef` replaces `autoFocus`, which opens no keyboard in a new Android dialog.
 */
export default function Sheet({
  isVisible,
  title,
  message,
  emoji,
  onClose,
  onHidden,
  initialFocusRef,
  footer,
  rows,
  renderRow,
  children,
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const showsEmoji = emoji && (!isCompact || title.length <= MAX_SHORT_TITLE_LENGTH);
  const isMotionReduced = useReducedMotion();
  const { isMounted, markShown, markHidden } = useSheetPresentation(isVisible);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };

  function handleHide() {
    markHidden();
    onHidden?.();
  }

  if (!isMounted) {
    return null;
  }

  const scrollProps = {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: [styles.body, footer ? styles.bodyAboveFooter : bottomPadding],
  };
  const content = (
    <View style={styles.content}>
      {Boolean(message) && (
        <ThemedText color="secondaryText" style={styles.message}>
          {message}
        </ThemedText>
      )}
      {children}
    </View>
  );

  return (
    <ReactNativeModal
      isVisible={isVisible}
      animationIn={isMotionReduced ? "fadeIn" : "slideInUp"}
      animationOut={isMotionReduced ? "fadeOut" : "slideOutDown"}
      animationInTiming={240}
      animationOutTiming={180}
      backdropOpacity={0.5}
      backdropTransitionOutTiming={1}
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onShow={markShown}
      onModalShow={() => initialFocusRef?.current?.focus()}
      onModalHide={handleHide}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <View style={styles.titleRow}>
            {showsEmoji && <Tile emoji={emoji} tone="amber" size={48} />}
            <ThemedText role="heading" variant="title" style={styles.title}>
              {title}
            </ThemedText>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          {rows?.length > 0 ? (
            <FlatList
              {...scrollProps}
              data={rows}
              initialNumToRender={14}
              ListHeaderComponent={content}
              ListHeaderComponentStyle={styles.contentAboveRows}
              renderItem={({ item: row, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
                  {renderRow(row)}
                </CardSegment>
              )}
            />
          ) : (
            <SheetScrollView {...scrollProps}>{content}</SheetScrollView>
          )}
          {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: "black" },
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  message: { marginBottom: SPACING.xs },
  bodyAboveFooter: { paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  body: { paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md },
  contentAboveRows: { marginBottom: SPACING.md },
});
