import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import BuddyAvatar from "../components/buddy/BuddyAvatar";
import BuiltInBuddyPicker from "../components/buddy/BuiltInBuddyPicker";
import CustomBuddyPicker from "../components/buddy/CustomBuddyPicker";
import LockScreenPreview from "../components/buddy/LockScreenPreview";
import Card from "../components/common/Card";
import PendingSyncIcon from "../components/common/PendingSyncIcon";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import ThemedText from "../components/common/ThemedText";
import { useServices } from "../contexts/ServicesContext";
import useTranslation from "../hooks/useTranslation";
import { selectProfile } from "../state/users";

export default function RunBuddyScreen() {
  const { liveActivity } = useServices();
  const { t } = useTranslation();
  const isPending = useSelector((state) => selectProfile(state)?.pendingSync);

  return (
    <Screen section="profile" title={t("buddy.title")} subtitle={t("buddy.subtitle")}>
      {liveActivity.canShowBuddy() ? (
        <LockScreenPreview />
      ) : (
        <Card style={styles.portrait}>
          <BuddyAvatar size={120} isPlaying />
          <ThemedText variant="label" color="secondaryText" align="center">
            {t("buddy.androidNote")}
          </ThemedText>
        </Card>
      )}
      <SectionHeading title={t("buddy.builtIn")} trailing={isPending && <PendingSyncIcon />} />
      <BuiltInBuddyPicker />
      <SectionHeading title={t("buddy.custom")} />
      <CustomBuddyPicker />
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: "center" },
});
