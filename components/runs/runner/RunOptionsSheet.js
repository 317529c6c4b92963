import { useDispatch } from "react-redux";

import CancelRunSheet from "./CancelRunSheet";
import useRunCancellation from "../../../hooks/useRunCancellation";
import useTranslation from "../../../hooks/useTranslation";
import { updateRun } from "../../../state/runs/mutations";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";
import Sheet from "../../common/Sheet";
import SwitchRow from "../../common/SwitchRow";
import Tile from "../../common/Tile";

export default function RunOptionsSheet({ run, isVisible, onClose }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const cancellation = useRunCancellation(run.id);

  function handleCancelPress() {
    onClose();
    cancellation.requestConfirmation();
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={t("shopping.options.title")} onClose={onClose}>
        <Card hasRows>
          <SwitchRow
            leading={<Tile icon="list" />}
            title={t("shopping.options.acceptsRequests")}
            subtitle={t("shopping.options.acceptsRequestsHint")}
            value={run.acceptsRequests}
            onValueChange={(acceptsRequests) =>
              dispatch(updateRun({ id: run.id, acceptsRequests }))
            }
          />
          <ListRow
            leading={<Tile icon="close-circle-outline" tone="red" />}
            title={t("shopping.cancel.action")}
            titleColor="danger"
            onPress={handleCancelPress}
          />
        </Card>
      </Sheet>
      <CancelRunSheet {...cancellation.sheetProps} />
    </>
  );
}
