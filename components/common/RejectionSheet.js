import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Banner from "./Banner";
import Card from "./Card";
import PillButton from "./PillButton";
import Sheet from "./Sheet";
import ThemedText from "./ThemedText";
import { useServices } from "../../contexts/ServicesContext";
import useTranslation from "../../hooks/useTranslation";
import { rejectionsDismissed } from "../../state/sync/queue";
import { selectRejections } from "../../state/sync/selectors";

/** Explains why queued changes were rejected, and gives their text back. One sheet per reason. */
export default function RejectionSheet() {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t, translateError } = useTranslation();
  const allRejections = useSelector(selectRejections);
  const [isClosing, setIsClosing] = useState(false);

  if (allRejections.length === 0) {
    return null;
  }
  const { error } = allRejections[0];
  const rejections = allRejections.filter((rejection) => rejection.error.code === error.code);
  const noteKey = rejections.find((rejection) => rejection.noteKey)?.noteKey;
  const typedText = rejections
    .map((rejection) => rejection.typedText)
    .filter(Boolean)
    .join("\n");

  function handleCopy() {
    system.copyText(typedText);
    setIsClosing(true);
  }

  function handleHidden() {
    dispatch(rejectionsDismissed(rejections.map(({ id }) => id)));
    setIsClosing(false);
  }

  return (
    <Sheet
      key={error.code}
      isVisible={!isClosing}
      emoji=":warning:"
      title={t("common.sync.rejectedTitle")}
      message={translateError(error)}
      onClose={() => setIsClosing(true)}
      onHidden={handleHidden}
    >
      {noteKey && <Banner tone="green" icon="checkmark-circle-outline" message={t(noteKey)} />}
      {Boolean(typedText) && (
        <>
          <Card>
            <ThemedText variant="labelBold" color="secondaryText">
              {t("common.sync.typedText")}
            </ThemedText>
            <ThemedText selectable>{typedText}</ThemedText>
          </Card>
          <PillButton
            variant="secondary"
            icon="copy-outline"
            label={t("common.sync.copyText")}
            onPress={handleCopy}
          />
        </>
      )}
      <PillButton label={t("common.ok")} onPress={() => setIsClosing(true)} />
    </Sheet>
  );
}
