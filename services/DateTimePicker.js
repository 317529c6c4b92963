import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

/**
 * The platform's picker for `mode`, "date" or "time". iOS draws its own compact button. Android
 * has only dialogs, which the element from `renderButton(openDialog)` opens.
 */
export default function DateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  locale,
  accentColor,
  isDark,
  renderButton,
  onChange,
}) {
  const pickerProps = {
    mode,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event, date) => onChange(date),
  };

  if (Platform.OS === "android") {
    return renderButton(() => DateTimePickerAndroid.open(pickerProps));
  }
  return (
    <NativeDateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale={locale}
      accentColor={accentColor}
      themeVariant={isDark ? "dark" : "light"}
    />
  );
}
