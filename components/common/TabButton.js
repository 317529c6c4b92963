import { Platform } from "react-native";

import Touchable from "./Touchable";
import useTranslation from "../../hooks/useTranslation";

/** The tab at `index` among `tabCount` tabs. */
export default function TabButton({ label, index, tabCount, isSelected, ...touchableProps }) {
  const { t } = useTranslation();
  // React Native maps the tab role to no iOS trait, so VoiceOver would read only the label.
  const iosProps = Platform.OS === "ios" && {
    "aria-valuetext": t("common.tabs.position", { number: index + 1, total: tabCount }),
    accessibilityShowsLargeContentViewer: true,
    accessibilityLargeContentTitle: label,
  };

  return (
    <Touchable
      {...touchableProps}
      {...iosProps}
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
    />
  );
}
