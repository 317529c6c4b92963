import { useSelector } from "react-redux";

import useTranslation from "../../../hooks/useTranslation";
import { selectRunMembers } from "../../../state/shopping/selectors";
import Avatar from "../../common/Avatar";
import ListRow from "../../common/ListRow";
import Sheet from "../../common/Sheet";

export default function RequesterPickerSheet({ runId, isVisible, onSelect, onClose }) {
  const { t } = useTranslation();
  const members = useSelector((state) => selectRunMembers(state, runId));
  const hasMembers = members.length > 0;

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
          onPress={() => onSelect(id)}
        />
      )}
      onClose={onClose}
    />
  );
}
