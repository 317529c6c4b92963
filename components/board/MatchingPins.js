import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import PinRow from "./PinRow";
import { SPACING } from "../../config/theme";
import usePinClaim from "../../hooks/usePinClaim";
import useTranslation from "../../hooks/useTranslation";
import { selectPinsForRun } from "../../state/board/selectors";
import { selectRunById } from "../../state/runs/selectors";
import { selectUserId } from "../../state/session";
import { isRunFinished } from "../../utils/runs";
import Card from "../common/Card";
import PillButton from "../common/PillButton";
import SectionHeading from "../common/SectionHeading";

const INITIAL_PIN_COUNT = 3;
const PAGE_SIZE = 20;

/** Shows a runner the pins, from all their circles, that fit the store of the run `runId`. */
export default function MatchingPins({ runId }) {
  const { t } = useTranslation();
  const handleClaim = usePinClaim(runId);
  const userId = useSelector(selectUserId);
  const run = useSelector((state) => selectRunById(state, runId));
  const pins = useSelector((state) => selectPinsForRun(state, runId));
  const [visibleCount, setVisibleCount] = useState(INITIAL_PIN_COUNT);

  if (run?.runnerId !== userId || isRunFinished(run) || pins.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading title={t("board.matching")} />
      <Card hasRows>
        {pins.slice(0, visibleCount).map(({ id }) => (
          <PinRow key={id} pinId={id} onClaim={handleClaim} />
        ))}
        {pins.length > visibleCount && (
          <PillButton
            isCompact
            variant="plain"
            label={t("board.showMore", { count: Math.min(pins.length - visibleCount, PAGE_SIZE) })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
