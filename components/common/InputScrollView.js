import { createContext, useContext } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// The offset is measured from the caret, so this covers the field's padding and its error.
const SPACE_BELOW_CARET = 56;

/** The height of the banner and the footer that a Screen keeps above the keyboard. */
export const FooterHeightContext = createContext(0);

/** A Screen's ScrollView, which keeps the focused input above the keyboard and the footer. */
export default function InputScrollView(scrollViewProps) {
  const footerHeight = useContext(FooterHeightContext);

  return (
    <KeyboardAwareScrollView {...scrollViewProps} bottomOffset={footerHeight + SPACE_BELOW_CARET} />
  );
}
