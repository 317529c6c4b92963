import { View } from "react-native";

import Icon from "./Icon";
import useTranslation from "../../hooks/useTranslation";

export default function PendingSyncIcon({ size = 18, color = "secondaryText" }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t("common.sync.pending")}>
      <Icon name="time-outline" size={size} color={color} />
    </View>
  );
}
