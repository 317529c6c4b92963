import { FlatList, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import SyncRefreshControl from "./SyncRefreshControl";
import { FOOTER_KEYBOARD_OFFSET, SCREEN_CONTENT_PADDING } from "../../config/theme";

const INPUT_LIST_PROPS = {
  renderScrollComponent: (scrollViewProps) => (
    <KeyboardAwareScrollView {...scrollViewProps} bottomOffset={FOOTER_KEYBOARD_OFFSET} />
  ),
};

/**
 * The virtualized content of a `<Screen isScrollable={false}>`. With `hasInputs`, it keeps the
 * focused row above the keyboard. Other props go to the FlatList.
 */
export default function ScreenList({
  isRefreshable = true,
  hasInputs = false,
  contentContainerStyle,
  ...listProps
}) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={9}
      // On Android, clipping a row blurs its input and dismisses the sheet that it has opened.
      removeClippedSubviews={false}
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
      {...(hasInputs && INPUT_LIST_PROPS)}
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_PADDING, flexGrow: 1 },
});
