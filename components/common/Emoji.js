import { memo } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import SVG_BY_SHORTCODE from "../../assets/emoji/emoji.json";

/** A decorative illustration. `npm run generate:emoji` bundles each shortcode in the source. */
function Emoji({ shortcode, size }) {
  return (
    <View aria-hidden>
      <SvgXml xml={SVG_BY_SHORTCODE[shortcode]} width={size} height={size} />
    </View>
  );
}

export default memo(Emoji);
