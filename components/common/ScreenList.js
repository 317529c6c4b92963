import { FlatList, StyleSheet } from "react-native";

import InputScrollView from "./InputScrollView";
import SyncRefreshControl from "./SyncRefreshControl";
import { SCREEN_CONTENT_PADDING } from "../../config/theme";

function renderInputScrollView(scrollViewProps) {
  return <InputScrollView {...scrollViewProps} />;
}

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
      renderScrollComponent={hasInputs ? renderInputScrollView : undefined}
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_PADDING, flexGrow: 1 },
});
