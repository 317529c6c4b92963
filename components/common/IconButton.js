import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Touchable from "./Touchable";
import UnreadIndicator from "./UnreadIndicator";
import { MIN_TARGET_SIZE } from "../../config/theme";

export default function IconButton({
  icon,
  label,
  color = "secondaryText",
  size = 24,
  hasIndicator = false,
  ...touchableProps
}) {
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.button}>
      <View>
        <Icon name={icon} size={size} color={color} />
        {hasIndicator && <UnreadIndicator />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
