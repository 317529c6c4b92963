import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import GoLiveOffer from "./GoLiveOffer";
import NewPinButton from "./NewPinButton";
import PinEditSheet from "./PinEditSheet";
import PinRow from "./PinRow";
import { SPACING } from "../../config/theme";
import usePinClaim from "../../hooks/usePinClaim";
import useTranslation from "../../hooks/useTranslation";
import { selectCirclePins } from "../../state/board/selectors";
import { addPin } from "../../state/board/thunks";
import { selectOwnActiveRun } from "../../state/runs/selectors";
import Card from "../common/Card";
import CardList from "../common/CardList";
import EmptyView from "../common/EmptyView";
import SectionHeading from "../common/SectionHeading";
import EntryDraftSheet from "../shoppingList/EntryDraftSheet";

const MAX_PINS_ABOVE_BUTTON = 5;
const SATELLITES = [":light-bulb:", ":battery:", ":envelope:"];

/** A circle's pins, followed by `footer`. It is the child of a non-scrollable Screen. */
export default function CircleBoard({ circleId, footer }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const pins = useSelector((state) => selectCirclePins(state, circleId));
  const runId = useSelector((state) => selectOwnActiveRun(state)?.id);
  const claimPin = usePinClaim(runId);
  const [editedPin, setEditedPin] = useState(null);
  const [pinWithoutRun, setPinWithoutRun] = useState(null);
  const [isCreatingPin, setIsCreatingPin] = useState(false);
  const isLongBoard = pins.length > MAX_PINS_ABOVE_BUTTON;
  const newPinButton = <NewPinButton onPress={() => setIsCreatingPin(true)} />;

  function renderPin(pin) {
    return (
      <PinRow pinId={pin.id} onClaim={runId ? claimPin : setPinWithoutRun} onEdit={setEditedPin} />
    );
  }

  return (
    <>
      <CardList
        rows={pins}
        renderRow={renderPin}
        ListHeaderComponent={
          <View style={styles.header}>
            {isLongBoard && newPinButton}
            <SectionHeading title={t("board.heading")} />
          </View>
        }
        ListEmptyComponent={
          <Card>
            <EmptyView
              emoji=":pushpin:"
              satellites={SATELLITES}
              illustrationSize={130}
              title={t("board.empty.title")}
              message={t("board.empty.message")}
            />
          </Card>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {!isLongBoard && newPinButton}
            {footer}
          </View>
        }
      />
      {isCreatingPin && (
        <EntryDraftSheet
          title={t("board.create")}
          saveLabel={t("board.createConfirm")}
          onSave={(draft) => dispatch(addPin({ circleId, storeTag: null, ...draft }))}
          onClose={() => setIsCreatingPin(false)}
        />
      )}
      {editedPin && <PinEditSheet pin={editedPin} onClose={() => setEditedPin(null)} />}
      {pinWithoutRun && <GoLiveOffer pin={pinWithoutRun} onClose={() => setPinWithoutRun(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
  footer: { gap: SPACING.md, marginTop: SPACING.md },
});
