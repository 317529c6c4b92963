import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { selectOwnActiveRun } from "../../state/runs/selectors";
import PillButton from "../common/PillButton";

/** A runner has one active run, so during it this button only offers to schedule another. */
export default function GoLiveButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const hasActiveRun = useSelector((state) => Boolean(selectOwnActiveRun(state)));

  return (
    <PillButton
      variant={hasActiveRun ? "secondary" : "primary"}
      icon={hasActiveRun ? "calendar-outline" : "cart"}
      label={t(hasActiveRun ? "home.schedule" : "home.goLive")}
      onPress={() => navigation.navigate("GoLive")}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.xxl, boxShadow: "0 6px 16px rgba(0, 0, 0, 0.2)" },
});
