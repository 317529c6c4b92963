import { Image } from "expo-image";
import { Modal, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../config/theme";
import { useSheetQueue } from "../../contexts/SheetQueueContext";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../common/IconButton";
import ThemedText from "../common/ThemedText";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** A full-screen photo with pinch and double-tap zoom. It can open from inside a Sheet. */
export default function PhotoViewer({ uri, title, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  // The point that stays still while zooming, from -0.5 to 0.5 of the screen on each axis.
  const anchor = useSharedValue({ x: 0, y: 0 });
  // Makes other sheets wait, since iOS would drop one that is presented over this modal.
  useSheetQueue(true);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const overflow = scale.get() - 1;
      if (overflow > 0) {
        anchor.set({
          x: clamp(anchor.get().x - changeX / (width * overflow), -0.5, 0.5),
          y: clamp(anchor.get().y - changeY / (height * overflow), -0.5, 0.5),
        });
      }
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: anchor.get().x * width * (1 - scale.get()) },
      { translateY: anchor.get().y * height * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <Modal animationType="fade" transparent statusBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.backdrop}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.fill, zoomStyle]}>
              <Image
                source={{ uri }}
                alt={title}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <ThemedText variant="heading" color="onSolid" numberOfLines={2} style={styles.fill}>
            {title}
          </ThemedText>
          <IconButton
            icon="close"
            label={t("media.closePhoto")}
            color="onSolid"
            onPress={onClose}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: "#000000" },
  fill: { flex: 1 },
  header: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
    backgroundColor: "#000000B3",
  },
});
