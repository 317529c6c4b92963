import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { SPACING } from "../../../config/theme";
import { useServices } from "../../../contexts/ServicesContext";
import useConfirmation from "../../../hooks/useConfirmation";
import useTranslation from "../../../hooks/useTranslation";
import { updateRun } from "../../../state/runs/mutations";
import { selectOwnActiveRun } from "../../../state/runs/selectors";
import Banner from "../../common/Banner";
import ConfirmSheet from "../../common/ConfirmSheet";
import PillButton from "../../common/PillButton";

export default function ScheduledRunActions({ runId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { t } = useTranslation();
  const activeRun = useSelector(selectOwnActiveRun);
  const { requestConfirmation, sheetProps } = useConfirmation(() => {
    system.playSuccessHaptic();
    dispatch(updateRun({ id: runId, status: "live" }));
  });

  return (
    <>
      {activeRun && (
        <Banner
          tone="neutral"
          icon="cart-outline"
          message={t("shopping.start.blocked", { store: activeRun.chainName })}
        />
      )}
      <View style={styles.buttons}>
        <PillButton
          variant="secondary"
          label={t("common.edit")}
          onPress={() => navigation.navigate("GoLive", { runId })}
        />
        <PillButton
          label={t("shopping.start.action")}
          disabled={Boolean(activeRun)}
          onPress={requestConfirmation}
          style={styles.mainButton}
        />
      </View>
      <ConfirmSheet
        {...sheetProps}
        emoji=":shopping-cart:"
        title={t("shopping.start.title")}
        message={t("shopping.start.message")}
        confirmLabel={t("home.goLive")}
        cancelLabel={t("common.notNow")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.sm },
  mainButton: { flex: 1 },
});
