import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import PendingSurpriseCard from "./PendingSurpriseCard";
import WrappedGift from "./WrappedGift";
import { SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectPendingSurprises } from "../../state/runs/selectors";
import { selectUnrevealedSurprises } from "../../state/settlements/revealedSurprises";
import { DAY_MS, HOUR_MS } from "../../utils/dates";
import Card from "../common/Card";
import DoubleTapGuard from "../common/DoubleTapGuard";
import ListRow from "../common/ListRow";
import SectionHeading from "../common/SectionHeading";

// Reveals are recorded per device, so without a limit a new device would list old surprises.
const MAX_ANNOUNCEMENT_AGE_MS = 7 * DAY_MS;

function ReceivedSurpriseCard({ request }) {
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const { t } = useTranslation();
  const { firstName } = useUserName(request.runnerId);

  return (
    <Card hasRows style={{ backgroundColor: tones.amber.tint, borderColor: colors.primary }}>
      <ListRow
        leading={<WrappedGift size={52} />}
        title={t("surprises.received.title", { name: firstName })}
        subtitle={t("surprises.received.hint")}
        onPress={() => navigation.navigate("Receipt", { requestId: request.id })}
      />
    </Card>
  );
}

/** Received surprises that are not yet revealed, and those that the user has yet to deliver. */
export default function PendingSurprises() {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(HOUR_MS);
  const pendingSurprises = useSelector(selectPendingSurprises);
  const receivedSurprises = useSelector(selectUnrevealedSurprises).filter(
    ({ deliveredAt }) => currentTime - Date.parse(deliveredAt) < MAX_ANNOUNCEMENT_AGE_MS,
  );

  if (pendingSurprises.length + receivedSurprises.length === 0) {
    return null;
  }
  return (
    <DoubleTapGuard layoutKey={pendingSurprises.length} style={styles.section}>
      <SectionHeading title={t("surprises.heading")} />
      {receivedSurprises.map((request) => (
        <ReceivedSurpriseCard key={request.id} request={request} />
      ))}
      {pendingSurprises.map((request) => (
        <PendingSurpriseCard key={request.id} request={request} />
      ))}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
