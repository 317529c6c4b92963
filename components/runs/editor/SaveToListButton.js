import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { useShowSnackbar } from "../../../contexts/SnackbarContext";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { addToList } from "../../../state/shoppingList/thunks";
import { isRunFinished } from "../../../utils/runs";
import Banner from "../../common/Banner";
import PillButton from "../../common/PillButton";

/** Replaces the send button once `run` no longer accepts items, so that typed text is kept. */
export default function SaveToListButton({ run, draftItems, onSaved }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const { firstName: name } = useUserName(run.runnerId);
  const noticeKey = isRunFinished(run) ? "finished" : "closed";

  function handlePress() {
    const { error } = dispatch(addToList(draftItems.map(({ text }) => ({ text }))));
    if (error) {
      showSnackbar({ error });
    } else {
      onSaved();
      navigation.popTo("MainTabs", { screen: "MyList" });
    }
  }

  return (
    <>
      <Banner
        icon="information-circle-outline"
        message={t(`shopping.member.notices.${noticeKey}`, { name })}
      />
      {draftItems.length > 0 && (
        <PillButton label={t("shopping.addItems.saveToList")} onPress={handlePress} />
      )}
    </>
  );
}
