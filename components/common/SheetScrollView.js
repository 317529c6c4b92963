import { useRef } from "react";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

// Leaves the field's error or the button below it in view.
const SPACE_BELOW_INPUT = 72;

/**
 * Keeps the focused input in view while the keyboard shrinks the sheet. KeyboardAwareScrollView
 * measures the input before the sheet moves up, so it would scroll too far.
 */
export default function SheetScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);

  function handleLayout({ nativeEvent: { layout: viewport } }) {
    if (!KeyboardController.isVisible()) {
      return;
    }
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const overflow = top + height + SPACE_BELOW_INPUT - viewport.height;
      if (overflow > 0) {
        scrollView.scrollTo({ y: Math.min(overflow, top), animated: false });
      }
    });
  }

  return <ScrollView {...scrollViewProps} ref={scrollViewRef} onLayout={handleLayout} />;
}
