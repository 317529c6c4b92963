import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";

import { MAX_REQUEST_ITEMS } from "../../../config/limits";
import { useServices } from "../../../contexts/ServicesContext";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { selectRequestItems } from "../../../state/runs/selectors";
import { selectUserId } from "../../../state/session";
import { sendList } from "../../../state/shopping/sendList";
import { getRequestId } from "../../../utils/runs";
import ErrorBanner from "../../common/ErrorBanner";
import PillButton from "../../common/PillButton";

export default function SendListButton({ run, requesterId, draftItems, onSent }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const { firstName: name } = useUserName(run.runnerId);
  const requestId = getRequestId(run.id, requesterId ?? userId);
  const sentCount = useSelector((state) => selectRequestItems(state, requestId).length);
  const count = draftItems.length;
  const excessCount = sentCount + count - MAX_REQUEST_ITEMS;
  const isRunner = run.runnerId === userId;

  function handlePress() {
    // The first tap moves the focus to another screen, so a second tap does nothing.
    if (navigation.isFocused()) {
      system.playSuccessHaptic();
      dispatch(sendList({ runId: run.id, requesterId, draftItems }));
      onSent();
      navigation.popTo("Run", { runId: run.id });
    }
  }

  return (
    <>
      <ErrorBanner
        message={
          excessCount > 0 &&
          t("shopping.addItems.overLimit", { limit: MAX_REQUEST_ITEMS, excessCount })
        }
      />
      <PillButton
        icon={isRunner ? "add" : "paper-plane"}
        label={t(`shopping.addItems.${isRunner ? "addToRun" : "send"}`, { name, count })}
        disabled={count === 0 || excessCount > 0}
        onPress={handlePress}
      />
    </>
  );
}
