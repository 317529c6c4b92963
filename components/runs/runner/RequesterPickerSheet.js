import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import useTranslation from "../../../hooks/useTranslation";
import { selectRunMembers } from "../../../state/shopping/selectors";
import Avatar from "../../common/Avatar";
import ListRow from "../../common/ListRow";
import Sheet from "../../common/Sheet";

export default function RequesterPickerSheet({ runId, isVisible, onClose }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const members = useSelector((state) => selectRunMembers(state, runId));
  const hasMembers = members.length > 0;

  function handleSelect(requesterId) {
    onClose();
    navigation.navigate("AddItems", { runId, requesterId });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t("shopping.requesterPicker.title")}
      message={t(`shopping.requesterPicker.${hasMembers ? "message" : "empty"}`)}
      rows={members}
      renderRow={({ id, displayName }) => (
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          onPress={() => handleSelect(id)}
        />
      )}
      onClose={onClose}
    />
  );
}
