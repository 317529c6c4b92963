import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import BuddyAvatar from "./BuddyAvatar";
import LiveActivityCard from "./LiveActivityCard";
import { RADIUS, SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";

const EXAMPLE_COUNT_TEXT = "3/7";

/** Shows the user's buddy in an example run, in the Dynamic Island and on the Lock Screen. */
export default function LockScreenPreview() {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t("buddy.preview.label")} style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="wallpaper" x1="0" y1="0" x2="0.3" y2="1">
              <Stop offset="0" stopColor="#3D7A70" />
              <Stop offset="1" stopColor="#2A3F66" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#wallpaper)" />
        </Svg>
      </View>
      <View style={styles.island}>
        <BuddyAvatar size={24} />
        <ThemedText variant="labelBold" color="primary" allowFontScaling={false}>
          {EXAMPLE_COUNT_TEXT}
        </ThemedText>
      </View>
      <LiveActivityCard
        caption={t("liveActivity.nextFor", { store: t("buddy.preview.store"), name: "Rosa" })}
        headline={t("buddy.preview.nextItem")}
        countText={EXAMPLE_COUNT_TEXT}
        progress={3 / 7}
        cartText={t("liveActivity.cart", { items: t("buddy.preview.cartItems") })}
        newItemsText={t("liveActivity.newFromOne", { name: "Maya", count: 3 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xl, padding: SPACING.md, overflow: "hidden", borderRadius: RADIUS.sheet },
  island: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    width: 190,
    padding: 6,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: "#000000",
  },
});
