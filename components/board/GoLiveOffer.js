import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import useTranslation from "../../hooks/useTranslation";
import ConfirmSheet from "../common/ConfirmSheet";

/** Offers Go Live to a user who tried to claim `pin` without a run. Unmount it in `onClose`. */
export default function GoLiveOffer({ pin, onClose }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [answer, setAnswer] = useState(null);

  // Navigating waits for the sheet to close, so that the two animations do not overlap.
  function handleHidden() {
    onClose();
    if (answer === "accepted") {
      navigation.navigate("GoLive", { storeName: pin.storeTag ?? undefined });
    }
  }

  return (
    <ConfirmSheet
      isVisible={answer === null}
      emoji=":shopping-cart:"
      title={t("board.noRun.title")}
      message={t("board.noRun.message", { text: pin.text })}
      confirmLabel={t("board.noRun.confirm")}
      cancelLabel={t("common.notNow")}
      onConfirm={() => setAnswer("accepted")}
      onClose={() => setAnswer("declined")}
      onHidden={handleHidden}
    />
  );
}
