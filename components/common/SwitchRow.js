import { StyleSheet, Switch, View } from "react-native";

import ListRow from "./ListRow";
import { useTheme } from "../../contexts/ThemeContext";

/** A ListRow that toggles. The whole row is the control, so the target is larger than the switch. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.accent }}
            thumbColor={colors.onSolid}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: "none" },
});
