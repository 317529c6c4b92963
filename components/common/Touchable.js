import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a button role, and visible pressed and disabled states. */
export default function Touchable({
  role = "button",
  disabled,
  disabledStyle = styles.disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && disabledStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
