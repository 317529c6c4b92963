import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";

import { useShowSnackbar } from "../../../contexts/SnackbarContext";
import useConfirmation from "../../../hooks/useConfirmation";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { declineRequest } from "../../../state/runs/mutations";
import { selectRequestById } from "../../../state/runs/selectors";
import Card from "../../common/Card";
import ConfirmSheet from "../../common/ConfirmSheet";
import ListRow from "../../common/ListRow";
import Sheet from "../../common/Sheet";
import Tile from "../../common/Tile";

export default function RequestOptionsSheet({ requestId, isVisible, onDeclined, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const request = useSelector((state) => selectRequestById(state, requestId));
  const { firstName: name } = useUserName(request?.requesterId);
  const { requestConfirmation, sheetProps } = useConfirmation(() => {
    dispatch(declineRequest({ id: requestId }));
    // The snackbar may still offer to show the declined items.
    showSnackbar(null);
    onDeclined();
  });

  function handleAddPress() {
    onClose();
    navigation.navigate("AddItems", { runId: request.runId, requesterId: request.requesterId });
  }

  function handleDeclinePress() {
    onClose();
    requestConfirmation();
  }

  if (!request) {
    return null;
  }
  return (
    <>
      <Sheet isVisible={isVisible} title={t("shopping.request.title", { name })} onClose={onClose}>
        <Card hasRows>
          <ListRow
            leading={<Tile icon="add" />}
            title={t("shopping.request.add", { name })}
            onPress={handleAddPress}
          />
          <ListRow
            leading={<Tile icon="hand-left-outline" tone="red" />}
            title={t("shopping.request.decline")}
            titleColor="danger"
            onPress={handleDeclinePress}
          />
        </Card>
      </Sheet>
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={t("shopping.request.declineTitle", { name })}
        message={t("shopping.request.declineMessage", { name })}
        confirmLabel={t("shopping.request.declineConfirm")}
        cancelLabel={t("shopping.request.declineCancel")}
      />
    </>
  );
}
