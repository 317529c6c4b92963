import { useRef, useState } from "react";
import { useDispatch } from "react-redux";

import useCircleNameForm from "../../hooks/useCircleNameForm";
import useTranslation from "../../hooks/useTranslation";
import { renameCircle } from "../../state/circles/mutations";
import ConfirmSheet from "../common/ConfirmSheet";
import ListRow from "../common/ListRow";
import PendingSyncIcon from "../common/PendingSyncIcon";
import TextField from "../common/TextField";
import Tile from "../common/Tile";

export default function RenameCircleRow({ circle }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [isEditing, setIsEditing] = useState(false);

  const { fieldProps, submitName } = useCircleNameForm(circle.name, (name) => {
    dispatch(renameCircle({ id: circle.id, name }));
    setIsEditing(false);
  });

  return (
    <>
      <ListRow
        leading={<Tile icon="pencil-outline" />}
        title={t("circles.settings.rename")}
        subtitle={circle.name}
        trailing={circle.pendingSync ? <PendingSyncIcon /> : undefined}
        onPress={() => setIsEditing(true)}
      />
      <ConfirmSheet
        isVisible={isEditing}
        title={t("circles.settings.rename")}
        confirmLabel={t("common.save")}
        initialFocusRef={inputRef}
        onConfirm={submitName}
        onClose={() => setIsEditing(false)}
      >
        <TextField {...fieldProps} ref={inputRef} />
      </ConfirmSheet>
    </>
  );
}
