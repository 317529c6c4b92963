import { FlatList, StyleSheet } from "react-native";

import SyncRefreshControl from "./SyncRefreshControl";
import { SCREEN_CONTENT_PADDING } from "../../config/theme";

/** The virtualized content of a `<Screen isScrollable={false}>`. Other props go to the FlatList. */
export default function ScreenList({ isRefreshable = true, contentContainerStyle, ...listProps }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={9}
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_PADDING, flexGrow: 1 },
});
