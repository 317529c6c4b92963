import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import BottomGradient from "./BottomGradient";
import CurvedHeader from "./CurvedHeader";
import IconButton from "./IconButton";
import InputScrollView, { FooterHeightContext } from "./InputScrollView";
import Snackbar from "./Snackbar";
import SyncRefreshControl from "./SyncRefreshControl";
import SyncStatusBanner from "./SyncStatusBanner";
import { HEADER_CURVE_HEIGHT, SCREEN_CONTENT_PADDING, SPACING } from "../../config/theme";
import { ThemeProvider, useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";

/**
 * The frame of every screen: header, content, sync status, snackbar, safe areas and keyboard.
 *
 * @param {object} props
 * @param {"home"|"list"|"circles"|"receipts"|"profile"} props.section
 * @param {"back"|"close"|"none"} [props.leadingButton] Defaults to "back" outside the tabs.
 * @param {React.ReactNode} [props.leadingAction] Shown when there is no back or close button.
 * @param {React.ReactNode} [props.headerAction] An IconButton with `color="onSolid"`.
 * @param {React.ReactNode} [props.headerContent] Inside the header, below the title.
 * @param {React.ReactNode} [props.toolbar] Fixed below the header.
 * @param {React.ReactNode} [props.footer] Fixed at the bottom, above the keyboard.
 * @param {React.ReactNode} [props.floatingAction] Floats over the bottom of a ScreenList.
 * @param {boolean} [props.isScrollable] Pass false when the child is a ScreenList.
 * @param {boolean} [props.isRefreshable] Enables pull to refresh.
 */
export default function Screen({
  section,
  title,
  subtitle,
  leadingButton,
  leadingAction,
  headerAction,
  headerContent,
  toolbar,
  footer,
  floatingAction,
  isScrollable = true,
  isRefreshable = false,
  children,
}) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const leadingKind = leadingButton ?? (isTab ? "none" : "back");

  const leading = leadingKind !== "none" && (
    <IconButton
      icon={leadingKind === "back" ? "chevron-back" : "close"}
      label={t(`common.${leadingKind}`)}
      color="onSolid"
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <ThemeProvider section={section}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <CurvedHeader
          title={title}
          subtitle={subtitle}
          leading={leading || leadingAction}
          trailing={headerAction}
        >
          {headerContent}
        </CurvedHeader>
        {toolbar && (
          <View style={[styles.toolbar, { backgroundColor: colors.background }]}>{toolbar}</View>
        )}
        <View style={styles.fill}>
          <FooterHeightContext value={footerHeight}>
            {isScrollable ? (
              <InputScrollView
                keyboardShouldPersistTaps="handled"
                refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
                contentContainerStyle={styles.content}
              >
                {children}
              </InputScrollView>
            ) : (
              children
            )}
          </FooterHeightContext>
          {floatingAction && <BottomGradient />}
          <View style={styles.overlay}>
            <Snackbar />
            {floatingAction}
          </View>
        </View>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <SyncStatusBanner />
          {footer && (
            <View
              style={[
                styles.footer,
                { backgroundColor: colors.surface, borderColor: colors.border },
              ]}
            >
              {footer}
            </View>
          )}
        </View>
        <View
          style={{ height: bottomInset, backgroundColor: footer ? colors.surface : undefined }}
        />
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    ...SCREEN_CONTENT_PADDING,
    zIndex: 1,
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    // Cancels the space that the content reserves for the header's curve.
    marginBottom: -HEADER_CURVE_HEIGHT - SPACING.sm,
  },
  content: { ...SCREEN_CONTENT_PADDING, flexGrow: 1, gap: SPACING.md },
  overlay: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    alignItems: "center",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
