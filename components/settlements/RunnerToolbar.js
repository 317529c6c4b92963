import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AmountSheet from "./AmountSheet";
import { SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useTheme } from "../../contexts/ThemeContext";
import usePayment from "../../hooks/usePayment";
import useTranslation from "../../hooks/useTranslation";
import { updateSettlement } from "../../state/settlements/mutations";
import { selectUserById } from "../../state/users";
import { buildMapUrl } from "../../utils/mapLinks";
import { isPayable } from "../../utils/settlements";
import Icon from "../common/Icon";
import Sheet from "../common/Sheet";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import PhotoAttachment from "../media/PhotoAttachment";

function ToolbarButton({ action, icon, name, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t(`settlements.toolbar.${action}.description`, { name })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color="accent" />
      <ThemedText variant="captionBold" color="accent" align="center" maxFontSizeMultiplier={1.3}>
        {t(`settlements.toolbar.${action}.label`)}
      </ThemedText>
    </Touchable>
  );
}

/** The strip at the foot of the runner's card: map, gift, receipt photo and Venmo request. */
export default function RunnerToolbar({ receipt }) {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const showSnackbar = useShowSnackbar();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { settlement, counterpartyId, counterpartyName: name } = receipt;
  const { canRequestPayment, requestPayment } = usePayment([settlement]);
  const address = useSelector((state) => selectUserById(state, counterpartyId)?.address);
  const [sheetName, setSheetName] = useState(null);

  const closeSheet = () => setSheetName(null);
  const saveFields = (fields) =>
    dispatch(updateSettlement({ requestId: settlement.id, ...fields }));

  function openMap() {
    linking
      .openUrl(buildMapUrl(address, Platform.OS))
      .catch(() => showSnackbar({ messageKey: "settlements.toolbar.map.openFailed" }));
  }

  return (
    <View style={[styles.toolbar, { borderColor: colors.border }]}>
      {address && (
        <ToolbarButton action="map" icon="navigate-outline" name={name} onPress={openMap} />
      )}
      {settlement.state === "open" && (
        <ToolbarButton
          action="gift"
          icon="gift-outline"
          name={name}
          onPress={() => setSheetName("gift")}
        />
      )}
      <ToolbarButton
        action="photo"
        icon={settlement.photoId ? "image" : "camera-outline"}
        name={name}
        onPress={() => setSheetName("photo")}
      />
      {canRequestPayment && isPayable(settlement) && (
        <ToolbarButton action="request" icon="logo-venmo" name={name} onPress={requestPayment} />
      )}
      <AmountSheet
        isVisible={sheetName === "gift"}
        emoji=":wrapped-gift:"
        title={t("settlements.toolbar.gift.description", { name })}
        message={t("settlements.toolbar.gift.message", { name })}
        label={t("settlements.lines.giftGiven")}
        valueCents={settlement.enteredGiftCents}
        onSave={(giftCents) => saveFields({ giftCents })}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={sheetName === "photo"}
        emoji=":receipt:"
        title={t("receipts.photo")}
        message={t("settlements.toolbar.photo.message", { name })}
        onClose={closeSheet}
      >
        <PhotoAttachment
          photoId={settlement.photoId}
          label={t("receipts.photo")}
          onChange={(photoId) => saveFields({ photoId })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    marginTop: SPACING.xs,
    marginHorizontal: -SPACING.lg,
    marginBottom: -SPACING.lg,
    borderTopWidth: 1,
  },
  button: { flex: 1, alignItems: "center", paddingVertical: SPACING.sm },
});
