import { useState } from "react";
import { useSelector } from "react-redux";

import ReportSheet from "./ReportSheet";
import UnblockSheet from "./UnblockSheet";
import { putBlock } from "../../api/moderation";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectIsBlocked } from "../../state/circles/selectors";
import ApiConfirmSheet from "../common/ApiConfirmSheet";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

/** The report and block rows of a profile. */
export default function ModerationCard({ userId }) {
  const { t } = useTranslation();
  const { firstName: name } = useUserName(userId);
  const isBlocked = useSelector((state) => selectIsBlocked(state, userId));
  const [visibleSheet, setVisibleSheet] = useState(null);
  const blockAction = isBlocked ? "unblock" : "block";

  function getSheetProps(sheetName) {
    return { isVisible: visibleSheet === sheetName, onClose: () => setVisibleSheet(null) };
  }

  return (
    <>
      <Card hasRows>
        <ListRow
          leading={<Tile icon="flag-outline" tone="amber" />}
          title={t("moderation.report.action", { name })}
          onPress={() => setVisibleSheet("report")}
        />
        <ListRow
          leading={
            isBlocked ? (
              <Tile icon="lock-open-outline" tone="green" />
            ) : (
              <Tile icon="ban-outline" tone="red" />
            )
          }
          title={t(`moderation.${blockAction}.action`, { name })}
          onPress={() => setVisibleSheet(blockAction)}
        />
      </Card>
      <ReportSheet {...getSheetProps("report")} userId={userId} />
      <UnblockSheet {...getSheetProps("unblock")} userId={userId} name={name} />
      <ApiConfirmSheet
        {...getSheetProps("block")}
        isDestructive
        emoji=":locked:"
        title={t("moderation.block.title", { name })}
        message={t("moderation.block.message")}
        confirmLabel={t("moderation.block.confirm")}
        request={putBlock(userId)}
      />
    </>
  );
}
