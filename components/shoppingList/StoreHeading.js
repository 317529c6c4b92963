import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { SPACING } from "../../config/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectFriendRunForTag } from "../../state/shoppingList/offers";
import PillButton from "../common/PillButton";
import SectionHeading from "../common/SectionHeading";

/** Names a store's section. While a friend is going there, it offers `onRequest(run)`. */
export default function StoreHeading({ storeTag, onRequest }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const run = useSelector((state) => selectFriendRunForTag(state, storeTag, currentTime));
  const { firstName } = useUserName(run?.runnerId);

  const requestButton = run && (
    <PillButton
      isCompact
      icon="paper-plane"
      label={t("list.request.open", { name: firstName })}
      onPress={() => onRequest(run)}
      style={styles.button}
    />
  );

  return (
    <SectionHeading
      title={storeTag ?? t("list.anyStore")}
      trailing={requestButton}
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 0, marginBottom: SPACING.sm },
  button: { maxWidth: "55%" },
});
