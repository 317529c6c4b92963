import { memo } from "react";
import { useSelector } from "react-redux";

import useShortUserName from "../../hooks/useShortUserName";
import useTranslation from "../../hooks/useTranslation";
import { selectPinById } from "../../state/board/selectors";
import { selectUserId } from "../../state/session";
import Icon from "../common/Icon";
import PendingSyncIcon from "../common/PendingSyncIcon";
import PillButton from "../common/PillButton";
import ClaimBadge from "../shoppingList/ClaimBadge";
import ItemSummaryRow from "../shoppingList/ItemSummaryRow";

/** With `onEdit`, the user's own pin can be edited instead of claimed. Both handlers get the pin. */
function PinRow({ pinId, onClaim, onEdit }) {
  const { t } = useTranslation();
  const pin = useSelector((state) => selectPinById(state, pinId));
  const isOwnPin = useSelector(selectUserId) === pin?.userId;
  const authorName = useShortUserName(pin?.userId);
  const isEditable = isOwnPin && Boolean(onEdit);

  if (!pin) {
    return null;
  }
  return (
    <ItemSummaryRow
      text={pin.text}
      caption={`${authorName} · ${pin.storeTag ?? t("board.anyStore")}`}
      accessory={
        isEditable && !pin.claimedById && <Icon name="create-outline" color="secondaryText" />
      }
      isEditable={isEditable}
      onEdit={() => onEdit(pin)}
    >
      {pin.pendingSync && <PendingSyncIcon />}
      {pin.claimedById && <ClaimBadge runnerId={pin.claimedById} />}
      {!pin.claimedById && !isEditable && (
        <PillButton
          isCompact
          variant="secondary"
          label={t("board.claim")}
          aria-label={t("board.claimLabel", { text: pin.text })}
          onPress={() => onClaim(pin)}
        />
      )}
    </ItemSummaryRow>
  );
}

export default memo(PinRow);
