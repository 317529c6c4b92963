import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

import { FONT_FAMILIES } from "../../config/theme";

const INSETS = { top: 50, right: 0, bottom: 24, left: 0 };

/** Gives the preview a phone's insets, and draws the status bar that fills the top one. */
export default function FakeSafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        {children}
        <View aria-hidden style={styles.statusBar}>
          <Text allowFontScaling={false} style={styles.time}>
            9:41
          </Text>
          <View style={styles.cutout} />
          <View style={styles.indicators}>
            <Ionicons name="cellular" size={16} color="white" />
            <Ionicons name="battery-full" size={22} color="white" />
          </View>
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: "absolute",
    top: 11,
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  time: {
    flex: 1,
    color: "white",
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 15,
    textAlign: "center",
  },
  cutout: { width: 112, height: 32, borderRadius: 16, backgroundColor: "black" },
  indicators: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
});
